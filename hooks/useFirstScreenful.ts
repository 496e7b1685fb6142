import { useHasOpened } from './useHasOpened';

export const useFirstScreenful = <Item>(items: Item[], count: number) =>
  useHasOpened() ? items : items.slice(0, count);
