import { useIsFocused } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch, RootState } from '../store/types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** A screen that is covered by another catches up when it shows again, and not on every edit. */
export function useShownSelector<Value>(select: (state: RootState) => Value) {
  const isShown = useIsFocused();
  return useAppSelector(select, (before, now) => !isShown || before === now);
}
