import clsx from 'clsx';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import AppText from './AppText';
import TextButton, { type Action } from './TextButton';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: Action | false | null;
}

export default function Section({ title, action, children }: SectionProps) {
  return (
    <View className="gap-2">
      <View
        className={clsx(
          'flex-row flex-wrap items-center justify-between gap-x-3',
          action ? '-mb-2 -mt-1' : 'pt-2',
        )}
      >
        <AppText role="heading" aria-level={2} variant="label" tone="muted">
          {title}
        </AppText>
        {action && <TextButton {...action} />}
      </View>
      {children}
    </View>
  );
}
