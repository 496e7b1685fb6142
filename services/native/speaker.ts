import Tts from '@iternio/react-native-tts';
import { Platform } from 'react-native';
import type { Speaker } from '../speaker';
import { rememberSuccess } from './rememberSuccess';

// Android takes our multiple as it is. On iOS 0.5 is normal speech, and the
// scale is steeper above that: 1 is about four times as fast.
function engineRate(rate: number) {
  if (Platform.OS === 'android') {
    return rate;
  }
  return rate <= 1 ? rate / 2 : 0.5 + (rate - 1) / 6;
}

export function createSpeaker(): Speaker {
  const prepareEngine = rememberSuccess(async () => {
    await Tts.getInitStatus();
    await Tts.setDucking(true);
    await Tts.setIgnoreSilentSwitch('ignore');
  });
  let stops = 0;

  return {
    async speak(text, rate) {
      const stopsBefore = stops;
      try {
        await prepareEngine();
        await Tts.setDefaultRate(engineRate(rate), /* skipTransform */ true);
        // An engine can take seconds to start, and the cook may have left by then.
        if (stops === stopsBefore) {
          await Tts.speak(text);
        }
      } catch {
        // The step is still on the screen.
      }
    },
    async stop() {
      stops += 1;
      try {
        await Tts.stop();
      } catch {
        // An engine that never started has nothing to stop.
      }
    },
  };
}
