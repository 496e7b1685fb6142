import clsx from 'clsx';
import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import Card from './Card';

/** A card of rows, with a line between each. */
export default function RowGroup({ children }: PropsWithChildren) {
  return (
    <Card className="px-4 py-1">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View
            key={row.key}
            className={clsx('border-divider', index > 0 && 'border-t')}
          >
            {row}
          </View>
        ))}
    </Card>
  );
}
