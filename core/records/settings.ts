import { z } from 'zod';
import * as field from './fields';
import { LIMITS } from './limits';
import { UNSTAMPED } from './meal';

export const DEFAULT_APPLIANCES = ['conventional', 'fan', 'air_fryer'] as const;

export const settingsSchema = z.object({
  voiceOn: z.boolean(),
  voiceRate: z.number().min(LIMITS.voiceRate.min).max(LIMITS.voiceRate.max),
  defaultAppliance: z.enum(DEFAULT_APPLIANCES),
  tempUnit: z.enum(['C', 'F']),
  weightUnit: z.enum(['kg', 'lb']),
  ovens: field.ovens,
  showGasMark: z.boolean().default(false),
  updatedAt: field.instant,
});

/** What follows the cook between devices. `syncOn` stays on the device. */
export type Settings = z.infer<typeof settingsSchema>;
export type TempUnit = Settings['tempUnit'];
export type WeightUnit = Settings['weightUnit'];

export const firstSettings = (
  units: Pick<Settings, 'tempUnit' | 'weightUnit'>,
): Settings =>
  settingsSchema.parse({
    voiceOn: true,
    voiceRate: 1,
    defaultAppliance: 'conventional',
    ...units,
    updatedAt: UNSTAMPED,
  });
