import clsx from 'clsx';
import X from 'lucide-react-native/icons/x';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import {
  Modal,
  Pressable,
  ScrollView,
  View,
  type ViewStyle,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from './AppText';
import IconButton from './IconButton';
import { useTurnToShow } from './useTurnToShow';

const AT_BOTTOM: ViewStyle = { flex: 1, justifyContent: 'flex-end' };
const RISE = { distance: 32, duration: 160 };

export interface Closable {
  onClose: () => void;
}

export interface SheetProps extends PropsWithChildren<Closable> {
  title: string;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
}

/** Every sheet and confirmation. It is open for as long as it is rendered. */
export default function Sheet({
  title,
  onClose,
  footer,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const isShown = useTurnToShow();
  const drop = useSharedValue(RISE.distance);
  useEffect(() => drop.set(withTiming(0, { duration: RISE.duration })), [drop]);
  const rising = useAnimatedStyle(() => ({
    flexShrink: 1,
    transform: [{ translateY: drop.get() }],
  }));

  return (
    <Modal
      visible={isShown}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={AT_BOTTOM}>
        <Pressable
          testID="scrim"
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-scrim"
        />
        <Animated.View
          style={[rising, { marginTop: insets.top + RISE.distance }]}
        >
          <View
            onAccessibilityEscape={onClose}
            style={{ paddingBottom: insets.bottom }}
            className="w-full max-w-page shrink self-center rounded-t-card border border-b-0 border-divider bg-page"
          >
            <View className="mt-2 h-1 w-10 self-center rounded-full bg-divider" />
            <ScrollView
              keyboardShouldPersistTaps="handled"
              className="shrink grow-0"
            >
              <View
                className={clsx('gap-3 px-5 pt-1', footer ? 'pb-2' : 'pb-5')}
              >
                <View className="flex-row items-center gap-3">
                  <AppText role="heading" variant="heading" className="flex-1">
                    {title}
                  </AppText>
                  <IconButton icon={X} label="Close" onPress={onClose} />
                </View>
                {children}
              </View>
            </ScrollView>
            {footer && <View className="gap-2 px-5 pb-4 pt-2">{footer}</View>}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
