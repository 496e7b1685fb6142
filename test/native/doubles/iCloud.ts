import { nativeError } from './nativeError';

/**
 * One account, and cloud-storage's native modules for each device on it. Keys
 * arrive at once. A document arrives only when a device asks for it, and not
 * while `documentsHeldUp` is set.
 */
export function createICloudAccount() {
  const account = {
    keys: new Map(),
    documents: new Map(),
    documentsHeldUp: false,
    addDevice,
  };
  const devices = [];

  function addDevice() {
    const listeners = new Set();
    const device = {
      signedIn: true,
      driveOn: true,
      downloaded: new Map(),
      tell: reason =>
        listeners.forEach(listener => listener({ reason, changedKeys: [] })),
    };
    devices.push(device);

    const inContainer = call =>
      jest.fn(async (...args) => {
        if (!device.signedIn || !device.driveOn) {
          throw nativeError('ERR_DIRECTORY_NOT_FOUND');
        }
        return call(...args);
      });

    device.documentsModule = {
      isCloudAvailable: async () => device.signedIn,
      createFile: inContainer((path, text) => {
        device.downloaded.set(path, text);
        account.documents.set(path, text);
      }),
      triggerSync: inContainer(path => {
        if (account.documents.has(path) && !account.documentsHeldUp) {
          device.downloaded.set(path, account.documents.get(path));
        } else if (!device.downloaded.has(path)) {
          throw nativeError('ERR_FILE_NOT_DOWNLOADABLE');
        }
      }),
      readFile: inContainer(path => {
        if (!device.downloaded.has(path)) {
          throw nativeError('ERR_FILE_NOT_FOUND');
        }
        return device.downloaded.get(path);
      }),
    };

    device.keysModule = {
      kvSync: async () => true,
      kvGetAllItems: async () =>
        [...account.keys].map(([key, value]) => ({ key, value })),
      kvSetItem: jest.fn(async (key, value) => {
        if (device.signedIn) {
          account.keys.set(key, value);
          devices
            .filter(other => other !== device)
            .forEach(other => other.tell('server_change'));
        }
      }),
      onKVStoreChangedExternally(listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
    };
    return device;
  }

  return account;
}
