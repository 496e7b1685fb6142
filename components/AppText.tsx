import clsx from 'clsx';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { TEXT_TONES, type Tone } from '../theme/tones';

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

// Sizes that are large already grow less with the phone's text size, or a word wouldn't fit a line.
const VARIANTS = {
  countdown: {
    className: 'font-sans-bold text-countdown',
    style: TABULAR,
    maxFontSizeMultiplier: 1,
  },
  step: { className: 'font-serif text-step', maxFontSizeMultiplier: 1.2 },
  title: { className: 'font-serif text-title', maxFontSizeMultiplier: 1.3 },
  bigTime: {
    className: 'font-sans-bold text-title',
    style: TABULAR,
    maxFontSizeMultiplier: 1.3,
  },
  heading: { className: 'font-serif text-large' },
  large: { className: 'font-sans text-large' },
  largeStrong: { className: 'font-sans-bold text-large' },
  largeTime: { className: 'font-sans-bold text-large', style: TABULAR },
  body: { className: 'font-sans text-body' },
  strong: { className: 'font-sans-semibold text-body' },
  time: { className: 'font-sans-bold text-body', style: TABULAR },
  small: { className: 'font-sans text-small' },
  label: { className: 'font-sans-semibold text-small' },
  chart: {
    className: 'font-sans-semibold text-chart',
    maxFontSizeMultiplier: 1,
  },
} satisfies Record<string, TextProps>;

/** A long name set as a title would fill a small screen. */
export const nameVariant = (name: string) =>
  name.length > 28 ? 'heading' : 'title';

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export default function AppText({
  variant = 'body',
  tone = 'ink',
  className,
  ...props
}: AppTextProps) {
  const look = VARIANTS[variant];
  return (
    <Text
      {...look}
      {...props}
      className={clsx('min-w-0', look.className, TEXT_TONES[tone], className)}
    />
  );
}
