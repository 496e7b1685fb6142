import { noticeChanged } from '../store/slices/feedbackSlice';
import { useAppDispatch, useAppSelector } from './useStore';

export function useNotice() {
  const dispatch = useAppDispatch();
  return {
    notice: useAppSelector(state => state.feedback.notice),
    dismiss: () => dispatch(noticeChanged(null)),
  };
}
