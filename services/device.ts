import type { TempUnit, WeightUnit } from '../core/records/settings';

export type Unsubscribe = () => void;

export interface Clock {
  now(): number;
  /** Calls back once a second. */
  onTick(listener: () => void): Unsubscribe;
}

export interface Foreground {
  isActive(): boolean;
  onChange(listener: (active: boolean) => void): Unsubscribe;
}

export interface Locale {
  uses24Hour(): boolean;
  units(): { tempUnit: TempUnit; weightUnit: WeightUnit };
}

export interface DeviceScreen {
  keepAwake(on: boolean): void;
  hideSplash(): void;
}

/** Drawn inside a sheet. It picks a date, and a time in 5-minute steps. */
export interface DateTimePickerProps {
  /** Already on a 5-minute step. */
  value: number;
  uses24Hour: boolean;
  onChange: (value: number) => void;
}
