import {
  CloudKVStorage,
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode,
  CloudStorageScope,
} from 'react-native-cloud-storage';
import type { Unsubscribe } from '../../device';
import { SyncRefusedError } from '../../syncStore';
import { logText, parseLog, type RecordLog } from './recordLog';

// Synced like any document, but out of sight of the Files app.
const SCOPE = CloudStorageScope.AppData;
const KEY_PREFIX = 'revision.';

const REFUSED = [
  // The container is missing: iCloud Drive is off for this app.
  CloudStorageErrorCode.DIRECTORY_NOT_FOUND,
  CloudStorageErrorCode.KV_QUOTA_EXCEEDED,
];
const NOT_HERE_YET = [
  CloudStorageErrorCode.FILE_NOT_DOWNLOADABLE,
  CloudStorageErrorCode.FILE_NOT_FOUND,
  CloudStorageErrorCode.READ_ERROR,
];

const documentPath = (writerId: string) => `/records-${writerId}.json`;

const hasCode = (
  error: unknown,
  codes: CloudStorageErrorCode[],
): error is CloudStorageError =>
  error instanceof CloudStorageError && codes.includes(error.code);

function nullIfNotHereYet(error: unknown) {
  if (hasCode(error, NOT_HERE_YET)) {
    return null;
  }
  throw error;
}

/** Runs `task`, and turns iCloud's ways of saying no into a refusal. */
export async function withAccount<T>(task: () => Promise<T>) {
  // Signed out, key-value writes still succeed on the phone and prove nothing.
  if (!(await CloudStorage.isCloudAvailable())) {
    throw new SyncRefusedError('Not signed in to iCloud');
  }
  try {
    return await task();
  } catch (error) {
    throw hasCode(error, REFUSED) ? new SyncRefusedError(error.message) : error;
  }
}

/** Starts a download, and gives the copy that is on the phone now, if any. */
export async function readDocument(writerId: string) {
  const path = documentPath(writerId);
  await CloudStorage.triggerSync(path, SCOPE).catch(nullIfNotHereYet);
  const text = await CloudStorage.readFile(path, SCOPE).catch(nullIfNotHereYet);
  return text === null ? null : parseLog(text);
}

/** Writes the document, then announces its revision to wake the other devices. */
export async function publishDocument(writerId: string, log: RecordLog) {
  await CloudStorage.writeFile(documentPath(writerId), logText(log), SCOPE);
  await CloudKVStorage.setItem(KEY_PREFIX + writerId, String(log.revision));
  await CloudKVStorage.sync();
}

export async function announcedRevisions() {
  await CloudKVStorage.sync();
  return Object.entries(await CloudKVStorage.getAllItems())
    .filter(([key]) => key.startsWith(KEY_PREFIX))
    .map(([key, value]) => ({
      writerId: key.slice(KEY_PREFIX.length),
      revision: Number(value),
    }));
}

/** Another device announced a revision, or the account or its quota changed. */
export function onOutsideChange(listener: () => void): Unsubscribe {
  CloudKVStorage.subscribeToExternalChanges(listener);
  return () => CloudKVStorage.unsubscribeFromExternalChanges(listener);
}
