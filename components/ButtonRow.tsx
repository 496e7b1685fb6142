import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

/** Side by side while they fit, and stacked when they don't. Give each child `grow`. */
export default function ButtonRow({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
