import { z } from 'zod';

/** One record as it travels. Stores carry `value` without looking inside. */
export const syncRecordSchema = z.object({
  /** Unique across every kind of record. */
  key: z.string(),
  /** Null for settings and cooking rules. */
  planId: z.string().nullable(),
  stamp: z.number(),
  deviceId: z.string(),
  /** Null records a deletion. */
  value: z.unknown(),
});

export type SyncRecord = z.infer<typeof syncRecordSchema>;

export type Version = Pick<SyncRecord, 'stamp' | 'deviceId'>;

export const isNewer = (a: Version, b: Version) =>
  a.stamp === b.stamp ? a.deviceId > b.deviceId : a.stamp > b.stamp;
