import { useMemo } from 'react';
import type { ShoppingItem } from '../core/records/shoppingItem';
import {
  putBackRemoved,
  removeItem,
  saveItem,
} from '../core/shopping/editList';
import {
  blankItem,
  shoppingList,
  type ShoppingLine,
} from '../core/shopping/shoppingList';
import { usePlan } from './usePlan';
import { useEdit } from './usePlanEdits';
import { useServices } from './useServices';

export function useShoppingList() {
  const {
    meal,
    words: { display },
  } = usePlan();
  return useMemo(() => shoppingList(meal, display.weightUnit), [meal, display]);
}

export function useShoppingEdits() {
  const { plan } = usePlan();
  const { newId } = useServices();
  const edit = useEdit();
  return {
    newLine: (): ShoppingLine => ({
      aisle: 'Everything else',
      text: '',
      quantity: '',
      item: blankItem(newId(), plan.id),
      gathered: null,
    }),
    save: (item: ShoppingItem) => edit(meal => saveItem(meal, item)),
    remove: ({ item, text }: ShoppingLine) =>
      edit(meal => removeItem(meal, item), {
        say: `${text} removed.`,
        undoLabel: 'Remove',
      }),
    putBackRemoved: () => edit(putBackRemoved),
  };
}
