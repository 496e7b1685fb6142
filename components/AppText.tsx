import clsx from 'clsx';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { TEXT_TONES, type Tone } from '../theme/tones';

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

// Sizes that are large already grow less with the phone's text size, or a word wouldn't fit a line.
const VARIANTS = {
  countdown: {
    className: 'font-jakarta-bold text-countdown',
    style: TABULAR,
    maxFontSizeMultiplier: 1,
  },
  step: { className: 'font-fraunces text-step', maxFontSizeMultiplier: 1.2 },
  title: { className: 'font-fraunces text-title', maxFontSizeMultiplier: 1.3 },
  bigTime: {
    className: 'font-jakarta-bold text-title',
    style: TABULAR,
    maxFontSizeMultiplier: 1.3,
  },
  heading: { className: 'font-fraunces text-large' },
  large: { className: 'font-jakarta text-large' },
  largeStrong: { className: 'font-jakarta-bold text-large' },
  largeTime: { className: 'font-jakarta-bold text-large', style: TABULAR },
  body: { className: 'font-jakarta text-body' },
  strong: { className: 'font-jakarta-semibold text-body' },
  time: { className: 'font-jakarta-bold text-body', style: TABULAR },
  small: { className: 'font-jakarta text-small' },
  label: { className: 'font-jakarta-semibold text-small' },
  chartName: {
    className: 'font-jakarta-semibold text-chart-name',
    maxFontSizeMultiplier: 1.1,
  },
  chart: {
    className: 'font-jakarta-semibold text-chart',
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
