import { statusChanged } from '../store/slices/statusSlice';
import { useAppDispatch, useAppSelector } from './useStore';

export function useStorage() {
  const dispatch = useAppDispatch();
  return {
    load: useAppSelector(state => state.status.load),
    saveFailed: useAppSelector(state => state.status.saveFailed),
    unreadableCount: useAppSelector(state => state.status.unreadableCount),
    loadAgain: () => dispatch(statusChanged({ load: 'loading' })),
    dismissUnreadable: () => dispatch(statusChanged({ unreadableCount: 0 })),
  };
}
