import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import { ROW } from './chartScale';

const ROW_HEIGHT = { height: ROW.height };

export interface RowNameProps {
  name: string;
  detail: string;
}

/** Rows are all one height, so this text doesn't grow or wrap. The list view does both. */
export default memo(function RowName({ name, detail }: RowNameProps) {
  return (
    <View
      style={ROW_HEIGHT}
      className="flex-row items-baseline gap-1.5 px-4 pt-2"
    >
      <AppText
        variant="chartName"
        numberOfLines={1}
        className="min-w-10 shrink"
      >
        {name}
      </AppText>
      <AppText
        variant="chart"
        tone="muted"
        numberOfLines={1}
        className="max-w-[75%]"
      >
        {detail}
      </AppText>
    </View>
  );
});
