import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useNotice } from '../hooks/useNotice';
import { useStorage } from '../hooks/useStorage';
import { useUndo } from '../hooks/useUndo';
import AppText from './AppText';
import Banner from './Banner';
import IconButton from './IconButton';
import TextButton from './TextButton';

/** What the app has to tell the cook, whichever screen is showing. */
export default function Notices() {
  const { notice, dismiss } = useNotice();
  const { saveFailed } = useStorage();
  const undo = useUndo();
  if (!notice && !saveFailed) {
    return null;
  }
  return (
    <View className="gap-2 px-5 py-1">
      {saveFailed && (
        <Banner
          tint="danger"
          title="Your changes aren't saved yet."
          body="Free some space on this phone and keep Trimmings open. It will keep trying."
        />
      )}
      {notice && (
        <View className="flex-row items-center rounded-field bg-ink pl-4">
          <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
            <AppText
              role="alert"
              variant="label"
              tone="on-strong"
              className="shrink grow basis-field py-3"
            >
              {notice.text}
            </AppText>
            {notice.offersUndo && undo && (
              <TextButton
                tone="on-strong"
                label="Undo"
                onPress={undo.onPress}
              />
            )}
          </View>
          <IconButton
            variant="bare"
            tone="on-strong"
            icon={X}
            label="Dismiss"
            onPress={dismiss}
          />
        </View>
      )}
    </View>
  );
}
