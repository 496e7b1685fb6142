import { z } from 'zod';

/** What belongs to this phone alone. It is never synced, backed up or restored. */
export const deviceSchema = z.object({
  id: z.string(),
  /** Null is off too, until the cook chooses or a new phone arrives with plans. */
  syncOn: z.boolean().nullable(),
  cursor: z.string().nullable(),
  /** The cook under way here, which is what alerts are scheduled for. */
  cook: z
    .object({ planId: z.string(), askedStepIds: z.array(z.string()) })
    .nullable(),
  sawWatchNote: z.boolean(),
});

export type Device = z.infer<typeof deviceSchema>;

export const newDevice = (id: string): Device => ({
  id,
  syncOn: null,
  cursor: null,
  cook: null,
  sawWatchNote: false,
});
