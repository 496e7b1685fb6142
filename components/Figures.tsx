import { View } from 'react-native';
import AppText from './AppText';

interface FiguresProps {
  /** By label. One with no value is left out. */
  figures: Record<string, string | undefined>;
}

/** A row of labelled times or counts. */
export default function Figures({ figures }: FiguresProps) {
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-2">
      {Object.entries(figures)
        .filter(([, value]) => value !== undefined)
        .map(([label, value]) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label} ${value}`}
            className="max-w-full grow"
          >
            <AppText variant="label" tone="muted">
              {label}
            </AppText>
            <AppText variant="largeTime">{value}</AppText>
          </View>
        ))}
    </View>
  );
}
