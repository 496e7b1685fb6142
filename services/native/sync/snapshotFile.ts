import BlobUtil from 'react-native-blob-util';
import { SyncRefusedError } from '../../syncStore';
import { logText, parseLog, type RecordLog } from './recordLog';

// Past this, Auto Backup silently keeps its last copy for ever.
const AUTO_BACKUP_BYTES = 25_000_000;

// The backup rules in android/app/src/main/res/xml name this file and no other.
const snapshotPath = () => `${BlobUtil.fs.dirs.DocumentDir}/sync-snapshot.json`;
const draftPath = () => `${snapshotPath()}.draft`;

const readLog = async (path: string) =>
  (await BlobUtil.fs.exists(path))
    ? parseLog(await BlobUtil.fs.readFile(path, 'utf8'))
    : null;

// `mv` deletes before it renames, so a kill in between leaves only the draft.
export const readSnapshot = async () =>
  (await readLog(snapshotPath())) ?? readLog(draftPath());

export async function writeSnapshot(log: RecordLog) {
  const text = logText(log);
  if (text.length > AUTO_BACKUP_BYTES) {
    throw new SyncRefusedError("Too much for Android's backup");
  }
  await BlobUtil.fs.writeFile(draftPath(), text, 'utf8');
  await BlobUtil.fs.mv(draftPath(), snapshotPath());
}

export async function deleteSnapshot() {
  for (const path of [draftPath(), snapshotPath()]) {
    if (await BlobUtil.fs.exists(path)) {
      await BlobUtil.fs.unlink(path);
    }
  }
}
