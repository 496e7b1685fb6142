import clsx from 'clsx';
import { useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useColors } from '../theme/tones';
import AppText from './AppText';
import { fieldBox } from './Field';

export interface TextBoxProps extends TextInputProps {
  unit?: string;
  isWrong?: boolean;
}

export default function TextBox({
  unit,
  isWrong,
  className,
  ...input
}: TextBoxProps) {
  const [isFocused, setFocused] = useState(false);
  const usualBorder = isFocused ? 'border-accent' : 'border-edge';
  return (
    <View
      className={clsx(
        fieldBox(isWrong ? 'border-danger' : usualBorder),
        isFocused && 'border-2',
        className,
      )}
    >
      <TextInput
        // A figure is replaced far more often than it is amended.
        selectTextOnFocus={unit !== undefined}
        returnKeyType="done"
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        placeholderTextColor={useColors().muted}
        className="min-h-12 w-12 grow px-3 font-jakarta text-body text-ink"
      />
      {unit ? (
        <AppText tone="muted" className="pr-3">
          {unit}
        </AppText>
      ) : null}
    </View>
  );
}
