import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Leaves room under a focused field for its message. */
const ABOVE_KEYPAD = 64;
const FILL = { flexGrow: 1 };

/** A screen's scrolling content. */
export default function Page({ children }: PropsWithChildren) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={ABOVE_KEYPAD}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={FILL}
    >
      <View className="grow gap-3 px-5 pb-4 pt-1">{children}</View>
    </KeyboardAwareScrollView>
  );
}
