import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';

const VARIANTS = {
  primary: { fill: 'bg-accent', tone: 'on-strong' },
  outline: { fill: 'border border-divider bg-card', tone: 'ink' },
  quiet: { fill: 'bg-well', tone: 'ink' },
  onAccent: { fill: 'bg-card', tone: 'accent' },
  danger: { fill: 'bg-danger', tone: 'on-strong' },
} as const;

const SIZES = {
  compact: { box: 'min-h-12 px-3', text: 'strong', icon: 18 },
  regular: { box: 'min-h-14 px-2', text: 'strong', icon: 20 },
  knuckle: { box: 'min-h-done px-2', text: 'largeStrong', icon: 22 },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  /** For a screen reader, where the label needs its surroundings to make sense. */
  name?: string;
  className?: string;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  name,
  className,
}: ButtonProps) {
  const { fill, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={name}
      onPress={() => onPress()}
      className={clsx(
        'min-w-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-pill py-2 active:opacity-70',
        SIZES[size].box,
        fill,
        className,
      )}
    >
      {icon && <Icon glyph={icon} tone={tone} size={SIZES[size].icon} />}
      <AppText
        variant={SIZES[size].text}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
