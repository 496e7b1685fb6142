import { Platform } from 'react-native';
import { askForAlerts } from '../store/actions/alertActions';
import { changeDevice } from '../store/actions/changeLedger';
import { selectDevice } from '../store/selectors';
import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from './useStore';

export function useAlertStatus() {
  const dispatch = useAppDispatch();
  const { notifier } = useServices();
  return {
    isDenied: useAppSelector(
      state => state.status.alertPermission === 'denied',
    ),
    isUnasked: useAppSelector(
      state => state.status.alertPermission === 'unasked',
    ),
    isInexact: useAppSelector(state => !state.status.exactAlarms),
    hasFailed: useAppSelector(state => state.status.alertsFailed),
    needsWatchNote: useAppSelector(
      state => Platform.OS === 'ios' && !selectDevice(state).sawWatchNote,
    ),
    ask: () => dispatch(askForAlerts()),
    openSettings: () => notifier.openSettings(),
    openAlarmSettings: () => notifier.openAlarmSettings(),
    dismissWatchNote: () => dispatch(changeDevice({ sawWatchNote: true })),
  };
}
