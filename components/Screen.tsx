import { useIsFocused } from '@react-navigation/native';
import clsx from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Notices from './Notices';

interface ScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** Pinned under the content, within reach of a thumb. */
  footer?: ReactNode;
  isWide?: boolean;
}

export default function Screen({
  header,
  footer,
  isWide,
  children,
}: ScreenProps) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View
      style={{
        paddingTop: top,
        paddingBottom: bottom,
        paddingLeft: left,
        paddingRight: right,
      }}
      className="flex-1 bg-page"
    >
      <View
        className={clsx('w-full flex-1 self-center', !isWide && 'max-w-page')}
      >
        {header}
        <View className="flex-1">{children}</View>
        {isFocused && <Notices />}
        {footer && (
          <View className="gap-2 border-t border-divider px-5 py-2.5">
            {footer}
          </View>
        )}
      </View>
    </View>
  );
}
