import { useCallback, useEffect } from 'react';
import { SECOND } from '../core/time';
import { noticeChanged } from '../store/slices/feedbackSlice';
import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from './useStore';

const SHOWN_FOR_SECONDS = 10;

export function useNotice() {
  const dispatch = useAppDispatch();
  const { foreground } = useServices();
  const notice = useAppSelector(state => state.feedback.notice);
  const dismiss = useCallback(() => dispatch(noticeChanged(null)), [dispatch]);

  // Only time on screen counts: Done on a watch can raise a notice while the phone is in a pocket.
  useEffect(() => {
    if (!notice) {
      return;
    }
    let secondsSeen = 0;
    const timer = setInterval(
      () =>
        foreground.isActive() &&
        ++secondsSeen >= SHOWN_FOR_SECONDS &&
        dismiss(),
      SECOND,
    );
    return () => clearInterval(timer);
  }, [notice, dismiss, foreground]);

  return { notice, dismiss };
}
