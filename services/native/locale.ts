import {
  getTemperatureUnit,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import type { Locale } from '../device';

export const locale: Locale = {
  uses24Hour: () => uses24HourClock(),
  units: () => ({
    tempUnit: getTemperatureUnit() === 'fahrenheit' ? 'F' : 'C',
    weightUnit: usesMetricSystem() ? 'kg' : 'lb',
  }),
};
