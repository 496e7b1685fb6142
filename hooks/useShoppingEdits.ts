import type { ShoppingItem } from '../core/records/shoppingItem';
import {
  putBackRemoved,
  removeItem,
  saveItem,
} from '../core/shopping/editList';
import { blankItem, type ShoppingLine } from '../core/shopping/shoppingList';
import { useEdit } from './useEdit';
import { usePlan } from './usePlan';
import { useServices } from './useServices';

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
