import { setSync } from '../store/actions/syncActions';
import { selectDevice, selectUnsentCount } from '../store/selectors';
import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from './useStore';

export function useSync() {
  const dispatch = useAppDispatch();
  return {
    reach: useServices().syncStore.reach,
    isOn: useAppSelector(state => selectDevice(state).syncOn === true),
    state: useAppSelector(state => state.status.sync),
    unsentCount: useAppSelector(selectUnsentCount),
    setOn: (isOn: boolean) => dispatch(setSync(isOn)),
  };
}
