import type { SyncRecord } from '../core/sync/syncRecord';
import type { Unsubscribe } from './device';

/** The cloud said no: it is signed out or full. Any other failure is "offline". */
export class SyncRefusedError extends Error {}

export interface SyncStore {
  /** iCloud keeps devices in step; Android's backup only reaches a new phone. */
  reach: 'live' | 'new_phone';
  /** Keeps the newest record for each key. */
  push(records: SyncRecord[]): Promise<void>;
  /** `since` is a cursor from an earlier pull, or null for everything. */
  pull(
    since: string | null,
  ): Promise<{ records: SyncRecord[]; cursor: string }>;
  onChange(listener: () => void): Unsubscribe;
  /** Whether setting up this phone brought plans over from an old one. */
  cameWithPlans(): Promise<boolean>;
  /** Sync was switched off: stop handing plans to the system's backup. */
  withdraw(): Promise<void>;
}
