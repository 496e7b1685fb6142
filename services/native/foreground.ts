import { AppState } from 'react-native';
import type { Foreground } from '../device';

export const foreground: Foreground = {
  isActive: () => AppState.currentState === 'active',
  onChange(listener) {
    let active = foreground.isActive();
    const subscription = AppState.addEventListener('change', state => {
      // iOS leaves in two moves, by way of "inactive".
      if (active !== (state === 'active')) {
        active = !active;
        listener(active);
      }
    });
    return () => subscription.remove();
  },
};
