import { selectDisplay } from '../store/selectors';
import { useAppSelector } from './useStore';

export const useDisplay = () => useAppSelector(selectDisplay);
