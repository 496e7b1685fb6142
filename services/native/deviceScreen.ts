import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import BootSplash from 'react-native-bootsplash';
import type { DeviceScreen, Foreground } from '../device';

export function createDeviceScreen(foreground: Foreground): DeviceScreen {
  let awake = false;

  // Android keeps the flag on the app's window. There is none after a start
  // from an alert's button, and a new one after the app is reopened.
  foreground.onChange(active => {
    if (active && awake) {
      activateKeepAwake();
    }
  });

  return {
    keepAwake(on) {
      awake = on;
      if (on) {
        activateKeepAwake();
      } else {
        deactivateKeepAwake();
      }
    },
    hideSplash: () => BootSplash.hide({ fade: true }),
  };
}
