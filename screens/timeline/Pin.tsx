import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useChartScale } from './chartScale';

interface PinProps extends PropsWithChildren {
  at: number;
}

/** Centres its contents on a time. */
export default function Pin({ at, children }: PinProps) {
  return (
    <View
      style={{ left: useChartScale().left(at) }}
      className="absolute inset-y-0 -ml-16 w-[128px] items-center justify-center"
    >
      {children}
    </View>
  );
}
