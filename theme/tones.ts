import { useColorScheme } from 'react-native';
import colors from './colors.json';

// Written out in full, because Tailwind finds its classes by reading the source.
export const TEXT_TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  'on-strong': 'text-on-strong',
  accent: 'text-accent',
  good: 'text-good',
  warning: 'text-warning',
  danger: 'text-danger',
  info: 'text-info',
};

export const TINTS = {
  accent: 'bg-accent-tint',
  good: 'bg-good-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
  info: 'bg-info-tint',
};

export type Tone = keyof typeof TEXT_TONES;
export type Tint = keyof typeof TINTS;

/** For icons and drawings, which take a value where everything else takes a class. */
export const useColors = () =>
  colors[useColorScheme() === 'dark' ? 'dark' : 'light'];
