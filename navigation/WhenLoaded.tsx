import { useEffect, type PropsWithChildren } from 'react';
import DeadEnd from '../components/DeadEnd';
import { useServices } from '../hooks/useServices';
import { useStorage } from '../hooks/useStorage';

/** Keeps the splash up until storage has answered. */
export default function WhenLoaded({ children }: PropsWithChildren) {
  const { load, loadAgain } = useStorage();
  const { screen } = useServices();

  useEffect(() => {
    if (load !== 'loading') {
      screen.hideSplash();
    }
  }, [load, screen]);

  if (load === 'failed') {
    return (
      <DeadEnd
        title="Your plans didn't open"
        message="Nothing has been changed. If trying again doesn't help, restart the phone."
        wayOn={{ label: 'Try again', onPress: loadAgain }}
      />
    );
  }
  return load === 'ready' ? children : null;
}
