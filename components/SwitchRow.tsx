import clsx from 'clsx';
import { View } from 'react-native';
import Row, { type RowProps } from './Row';

interface SwitchRowProps extends Pick<
  RowProps,
  'title' | 'detail' | 'leading'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so a knuckle can't miss it. */
export default function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          className={clsx(
            'w-12 rounded-full p-0.5',
            value ? 'items-end bg-accent' : 'items-start bg-edge',
          )}
        >
          <View className="h-6 w-6 rounded-full bg-card" />
        </View>
      }
    />
  );
}
