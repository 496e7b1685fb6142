import * as zod from 'zod';
import * as syncStore from '../../services/syncStore';

/**
 * Starts JavaScript afresh, as a phone does. Whatever is required next runs the
 * libraries' real JavaScript over these doubles of their native modules.
 */
export function launch(os, nativeModules, osVersion = 34) {
  jest.resetModules();
  // Shared between launches: zod for speed, and the other for `instanceof`.
  jest.doMock('zod', () => zod);
  jest.doMock('../../services/syncStore', () => syncStore);

  const reactNative = require('react-native');
  Object.defineProperties(reactNative.Platform, {
    OS: { value: os },
    Version: { value: osVersion },
    select: { value: choices => choices[os] ?? choices.default },
  });
  Object.assign(reactNative.NativeModules, nativeModules);
  return reactNative;
}
