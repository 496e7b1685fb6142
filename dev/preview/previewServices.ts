import uuid from 'react-native-uuid';
import { SECOND } from '../../core/time';
import type { Locale } from '../../services/device';
import { createFakeCloud } from '../standIns/fakeCloud';
import { emptyAlertCentre } from '../standIns/fakeNotifier';
import { createStandIns } from '../standIns/standIns';
import { browserFilePicker, browserSharer } from './browserFiles';
import { browserStorage } from './browserStorage';
import DateTimePicker from './DateTimePicker';

const PHONE_KEY = 'stand-in phone';

/** A reload is the app being killed: the phone's clock, settings and alerts carry on. */
function rememberedPhone() {
  const fresh = {
    clockOffset: 0,
    uses24Hour: true,
    centre: emptyAlertCentre(),
  };
  const saved = localStorage.getItem(PHONE_KEY);
  return saved ? (JSON.parse(saved) as typeof fresh) : fresh;
}

export function createPreviewServices() {
  const phone = rememberedPhone();
  const standIns = createStandIns(Date.now, phone.centre, createFakeCloud());
  const { clock } = standIns;
  const locale: Locale = {
    uses24Hour: () => phone.uses24Hour,
    units: () => ({ tempUnit: 'C', weightUnit: 'kg' }),
  };

  clock.moveBy(phone.clockOffset);
  setInterval(clock.tick, SECOND);
  addEventListener('pagehide', () =>
    localStorage.setItem(
      PHONE_KEY,
      JSON.stringify({ ...phone, clockOffset: clock.offset() }),
    ),
  );

  return {
    ...standIns,
    phone,
    locale,
    newId: () => uuid.v4(),
    storage: browserStorage,
    sharer: browserSharer,
    filePicker: browserFilePicker,
    DateTimePicker,
  };
}

export interface PanelProps {
  services: ReturnType<typeof createPreviewServices>;
}
