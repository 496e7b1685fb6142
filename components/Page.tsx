import { useEffect, useRef, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

/** Leaves room under a focused field for its message. */
const ABOVE_KEYPAD = 64;
const FILL = { flexGrow: 1 };

interface PageProps extends PropsWithChildren {
  /** The page goes back to its top whenever this changes. */
  topic?: string;
}

/** A screen's scrolling content. */
export default function Page({ topic, children }: PageProps) {
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const shownTopic = useRef(topic);
  useEffect(() => {
    if (shownTopic.current !== topic) {
      shownTopic.current = topic;
      scroller.current?.scrollTo({ y: 0, animated: false });
    }
  }, [topic]);

  return (
    <KeyboardAwareScrollView
      ref={scroller}
      bottomOffset={ABOVE_KEYPAD}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={FILL}
    >
      <View className="grow gap-3 px-5 pb-4 pt-1">{children}</View>
    </KeyboardAwareScrollView>
  );
}
