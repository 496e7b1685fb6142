import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';

/** Tells a screen reader of each step as it falls due, whichever screen is showing. */
export default function Announcer() {
  const announcement = useAnnouncement();

  useEffect(() => {
    // iOS has no live regions.
    if (announcement && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(announcement.text);
    }
  }, [announcement]);

  return (
    <View
      aria-live="assertive"
      className="absolute h-0.5 w-0.5 overflow-hidden"
    >
      {announcement && (
        <AppText key={announcement.at}>{announcement.text}</AppText>
      )}
    </View>
  );
}
