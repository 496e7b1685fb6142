import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import BootSplash from 'react-native-bootsplash';
import { createDeviceScreen } from './deviceScreen';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

let screen;
let setActive;

beforeEach(() => {
  jest.clearAllMocks();
  screen = createDeviceScreen({ onChange: listener => (setActive = listener) });
});

test('keeps the screen awake, and again in the window of a reopened app', () => {
  screen.keepAwake(true);
  setActive(false);
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);

  setActive(true);
  expect(activateKeepAwake).toHaveBeenCalledTimes(2);
});

test('lets the screen sleep once the cook is over', () => {
  screen.keepAwake(true);

  screen.keepAwake(false);
  setActive(true);

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('fades the splash out', () => {
  screen.hideSplash();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
