import clsx from 'clsx';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import AppText from './AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shares a `FieldRow` with another field while there is room. */
  half?: boolean;
}

export const fieldBox = (border: string) =>
  clsx('min-h-14 flex-row items-center rounded-field border bg-card', border);

export default function Field({
  label,
  hint,
  error,
  half,
  children,
}: PropsWithChildren<FieldProps>) {
  const note = error ?? hint;
  return (
    <View
      className={clsx('gap-1', half ? 'shrink grow basis-field' : 'w-full')}
    >
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      {children}
      {note ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant={error ? 'label' : 'small'}
          tone={error ? 'danger' : 'muted'}
        >
          {note}
        </AppText>
      ) : null}
    </View>
  );
}
