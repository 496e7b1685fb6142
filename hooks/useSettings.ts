import type { Settings } from '../core/records/settings';
import { changeSettings } from '../store/actions/settingsActions';
import { selectSettings } from '../store/selectors';
import { useAppDispatch, useAppSelector } from './useStore';

export function useSettings() {
  const dispatch = useAppDispatch();
  return {
    settings: useAppSelector(selectSettings),
    change: (change: Partial<Settings>) => dispatch(changeSettings(change)),
  };
}
