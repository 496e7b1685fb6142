import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import type { Tone } from '../theme/tones';
import Icon from './Icon';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'round' | 'bare';
  tone?: Tone;
  disabled?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'round',
  tone,
  disabled,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        'h-12 w-12 items-center justify-center rounded-full active:opacity-60',
        variant === 'round' && 'bg-well',
        disabled && 'opacity-40',
      )}
    >
      <Icon glyph={icon} tone={tone} />
    </Pressable>
  );
}
