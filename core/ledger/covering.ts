import { isNewer, type SyncRecord } from '../sync/syncRecord';
import { kindOf } from './contents';

/**
 * Deleting or restoring a plan writes its `life` record, which covers all its
 * older records. No edit touches that record, so none can bring a plan back.
 * Given the newest record for each key, this gives a test for those that stand.
 */
export function standsAmong(records: SyncRecord[]) {
  const lives = new Map(
    records
      .filter(record => kindOf(record.key) === 'life')
      .map(life => [life.planId, life]),
  );
  return (record: SyncRecord) => {
    const life = lives.get(record.planId);
    return !life || !isNewer(life, record);
  };
}
