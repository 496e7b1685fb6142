import type { Unsubscribe } from '../../services/device';
import { noticeChanged, type Notice } from '../slices/feedbackSlice';
import type { StoreContext } from '../types';

const CHARACTERS_READ_A_SECOND = 10;

const secondsToShow = ({ text, offersUndo }: Notice) =>
  (offersUndo ? 10 : 3) + text.length / CHARACTERS_READ_A_SECOND;

/** Only time on screen counts: Done on a watch can raise a notice while the phone is in a pocket. */
export function expireNotices({
  services: { clock, foreground },
  dispatch,
  watch,
}: StoreContext) {
  let stopCounting: Unsubscribe | undefined;
  watch(
    state => state.feedback.notice,
    notice => {
      stopCounting?.();
      if (notice) {
        let secondsLeft = secondsToShow(notice);
        stopCounting = clock.onTick(() => {
          if (foreground.isActive() && --secondsLeft <= 0) {
            dispatch(noticeChanged(null));
          }
        });
      }
    },
  );
}
