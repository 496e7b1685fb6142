import { useMemo } from 'react';
import { shoppingList } from '../core/shopping/shoppingList';
import { usePlan } from './usePlan';

export function useShoppingList() {
  const {
    meal,
    words: { display },
  } = usePlan();
  return useMemo(() => shoppingList(meal, display.weightUnit), [meal, display]);
}
