import { ActivityIndicator, View } from 'react-native';
import { useColors } from '../theme/tones';
import AppText from './AppText';

interface WorkingProps {
  label: string;
}

/** The system's spinner keeps turning while JavaScript is busy. */
export default function Working({ label }: WorkingProps) {
  return (
    <View className="min-h-14 flex-row items-center gap-3">
      <ActivityIndicator aria-label={label} color={useColors().accent} />
      <AppText tone="muted" className="flex-1">
        {label}
      </AppText>
    </View>
  );
}
