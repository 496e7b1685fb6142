import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import AppText from './AppText';
import IconTile, { type IconTileProps } from './IconTile';

interface EmptyStateProps
  extends PropsWithChildren, Pick<IconTileProps, 'glyph' | 'tint'> {
  title: string;
  message: string;
}

export default function EmptyState({
  glyph,
  tint,
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-3 px-2 py-6">
      <IconTile glyph={glyph} tint={tint} size="hero" />
      <AppText
        role="heading"
        variant="title"
        className="max-w-full text-center"
      >
        {title}
      </AppText>
      <AppText tone="muted" className="max-w-full text-center">
        {message}
      </AppText>
      {children}
    </View>
  );
}
