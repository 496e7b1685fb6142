import { useEffect, useReducer } from 'react';
import AlertLog from './AlertLog';
import ClockControls from './ClockControls';
import PhoneControls from './PhoneControls';
import type { PanelProps } from './previewServices';

const ON_A_DESK = matchMedia('(min-width: 900px) and (pointer: fine)');
const REDRAW_EVERY_MS = 200;

/** Works the stand-ins by hand. They are plain objects, so it reads them afresh a few times a second. */
export default function Panel({ services }: PanelProps) {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const isShown = ON_A_DESK.matches;

  useEffect(() => {
    ON_A_DESK.onchange = redraw;
    const timer = isShown ? setInterval(redraw, REDRAW_EVERY_MS) : undefined;
    return () => clearInterval(timer);
  }, [isShown]);

  return (
    isShown && (
      <div
        onClick={redraw}
        onChange={redraw}
        className={services.foreground.isActive() ? undefined : 'in-background'}
      >
        <ClockControls services={services} />
        <PhoneControls services={services} />
        <AlertLog services={services} />
      </div>
    )
  );
}
