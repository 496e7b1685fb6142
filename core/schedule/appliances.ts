import type { Appliance } from '../records/dish';

/** How much lower than a conventional oven's its dial is set. */
const dialOffset = (appliance: Appliance) =>
  appliance === 'fan' || appliance === 'air_fryer' ? 20 : 0;

export const dialTemp = (convTempC: number, appliance: Appliance) =>
  convTempC - dialOffset(appliance);

export const conventionalTemp = (dialC: number, appliance: Appliance) =>
  dialC + dialOffset(appliance);

/** An air fryer takes 80% of the time, rounded up to the minute. */
export const applianceMinutes = (convMin: number, appliance: Appliance) =>
  appliance === 'air_fryer' ? Math.ceil((convMin * 4) / 5) : convMin;

/** The conventional time that `applianceMinutes` reads back as `minutes`. */
export const conventionalMinutes = (minutes: number, appliance: Appliance) =>
  appliance === 'air_fryer' ? Math.floor((minutes * 5) / 4) : minutes;
