import { readKitchen } from '../store/actions/changeLedger';
import { useAppDispatch } from './useStore';

/** Gives a function that reads the time, settings and rules as they are when it is called. */
export function useKitchen() {
  const dispatch = useAppDispatch();
  return () => dispatch(readKitchen());
}
