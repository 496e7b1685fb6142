import clsx from 'clsx';
import { View, type ViewProps, type ViewStyle } from 'react-native';

// NativeWind's shadow classes differ between platforms, and this one style doesn't.
const FAINT_SHADOW: ViewStyle = {
  boxShadow: '0 2px 8px rgba(28, 21, 18, 0.06)',
};

export default function Card({ className, ...props }: ViewProps) {
  return (
    <View
      {...props}
      style={FAINT_SHADOW}
      className={clsx('rounded-card bg-card', className)}
    />
  );
}
