import type { DeviceScreen, Foreground } from '../../services/device';
import type { Speaker } from '../../services/speaker';
import { createFakeClock } from './fakeClock';
import type { FakeCloud } from './fakeCloud';
import { createFakeNotifier, type AlertCentre } from './fakeNotifier';
import { createSignal } from './signal';

function createFakeForeground() {
  const changes = createSignal<[boolean]>();
  let active = true;
  const foreground: Foreground = {
    isActive: () => active,
    onChange: changes.subscribe,
  };
  function setActive(isActive: boolean) {
    active = isActive;
    changes.emit(active);
  }
  return { ...foreground, setActive };
}

function createFakeSpeaker() {
  const lines: { text: string; rate: number }[] = [];
  const speaker: Speaker = {
    async speak(text, rate) {
      lines.push({ text, rate });
    },
    // A logged line is over at once, so there is nothing to cut short.
    stop: async () => {},
  };
  return { ...speaker, lines };
}

function createFakeScreen() {
  const state = { isAwake: false, showsSplash: true };
  const screen: DeviceScreen = {
    keepAwake(on) {
      state.isAwake = on;
    },
    hideSplash() {
      state.showsSplash = false;
    },
  };
  return { ...screen, state };
}

/** The stand-ins that the preview and the tests share. */
export function createStandIns(
  baseNow: () => number,
  centre: AlertCentre,
  cloud: FakeCloud,
) {
  const clock = createFakeClock(baseNow);
  const foreground = createFakeForeground();
  const visitSettings = () => [false, true].forEach(foreground.setActive);
  return {
    clock,
    foreground,
    notifier: createFakeNotifier(clock, centre, visitSettings),
    speaker: createFakeSpeaker(),
    screen: createFakeScreen(),
    syncStore: cloud.connect(),
  };
}
