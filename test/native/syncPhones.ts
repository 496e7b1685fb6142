import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createStorageModule } from './doubles/asyncStorage';
import { createBlockStoreModule } from './doubles/blockStore';
import { createFileSystemModule } from './doubles/fileSystem';
import { launch } from './launch';

export const record = (key, stamp, more = {}) => ({
  key,
  planId: key,
  stamp,
  deviceId: 'a',
  value: { name: `${key} at ${stamp}` },
  ...more,
});

/** `open` launches the app, and gives its real SyncStore. */
export function createIPhone(account) {
  const iCloud = account.addDevice();
  const storage = createStorageModule();
  return {
    iCloud,
    open() {
      launch('ios', {
        CloudStorageCloudKit: iCloud.documentsModule,
        CloudStorageKVStore: iCloud.keysModule,
        RNAsyncStorage: storage,
      });
      const adapter = require('../../services/native/sync/iCloudSyncStore');
      return adapter.createICloudSyncStore(randomUUID);
    },
  };
}

const backupRules = readFileSync(
  require.resolve('../../android/app/src/main/res/xml/backup_rules.xml'),
  'utf8',
);

/** The one file that the app's real backup rules name. */
export const BACKED_UP_FILE = `/files/${backupRules.match(/path="(.+?)"/)[1]}`;

export function createAndroidPhone({ files, blockStoreEntries } = {}) {
  const fileSystem = createFileSystemModule(files);
  const blockStore = createBlockStoreModule(blockStoreEntries);
  const autoBackup = () =>
    Object.fromEntries(
      [...fileSystem.files].filter(([path]) => path === BACKED_UP_FILE),
    );

  return {
    fileSystem,
    blockStore,
    autoBackup,
    setUpNewPhone: (backedUpFiles = autoBackup()) =>
      createAndroidPhone({
        files: backedUpFiles,
        blockStoreEntries: blockStore.entries,
      }),
    open() {
      launch('android', {
        ReactNativeBlobUtil: fileSystem,
        BlockStoreAndroid: blockStore,
      });
      const adapter = require('../../services/native/sync/androidSyncStore');
      return adapter.createAndroidSyncStore();
    },
  };
}
