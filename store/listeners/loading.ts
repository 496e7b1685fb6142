import { readStored } from '../../core/ledger/stored';
import { ledgerChanged } from '../slices/ledgerSlice';
import { statusChanged } from '../slices/statusSlice';
import type { StoreContext } from '../types';

/** Resolves only once storage has been read, however many tries that takes the cook. */
export async function load({ services, dispatch, watch }: StoreContext) {
  const { storage, locale, foreground, newId } = services;
  const readClockSetting = () =>
    dispatch(statusChanged({ uses24Hour: locale.uses24Hour() }));
  readClockSetting();
  foreground.onChange(readClockSetting);

  const values = await new Promise<Record<string, string>>(resolve => {
    const read = () =>
      storage
        .readAll()
        .then(resolve, () => dispatch(statusChanged({ load: 'failed' })));
    watch(
      state => state.status.load,
      state => state === 'loading' && read(),
    );
    read();
  });

  const stored = readStored(values, newId());
  dispatch(ledgerChanged(stored.ledger));
  dispatch(
    statusChanged({
      load: 'ready',
      unreadableCount: stored.unreadableKeys.length,
      phoneUnits: locale.units(),
    }),
  );
  return stored;
}
