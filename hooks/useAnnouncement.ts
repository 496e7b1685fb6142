import { useAppSelector } from './useStore';

/** The steps that last fell due, as one line. */
export const useAnnouncement = () =>
  useAppSelector(state => state.feedback.announcement);
