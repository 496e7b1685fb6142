import {
  changesToStore,
  type readStored,
  type Saved,
} from '../../core/ledger/stored';
import { SECOND } from '../../core/time';
import { statusChanged } from '../slices/statusSlice';
import type { StoreContext } from '../types';
import { oneAtATime } from './oneAtATime';
import { retryTimer } from './retryTimer';

const RETRY_AFTER = 5 * SECOND;

/** Writes each change as one transaction. Gives a function that waits for that. */
export function startSaving(
  { services, dispatch, getState, watch }: StoreContext,
  stored: ReturnType<typeof readStored>,
) {
  let saved: Saved = stored.isFirstLaunch
    ? { folders: stored.ledger.folders }
    : stored.ledger;

  const save = oneAtATime(async () => {
    const { ledger } = getState();
    const changes = changesToStore(saved, ledger, stored.unreadableKeys);
    let saveFailed = false;
    try {
      if (Object.keys(changes).length > 0) {
        await services.storage.setMany(changes);
      }
      saved = ledger;
    } catch {
      saveFailed = true;
    }
    dispatch(statusChanged({ saveFailed }));
    retryIf(saveFailed);
  });
  const retryIf = retryTimer(services.clock, RETRY_AFTER, save);

  watch(state => state.ledger, save);
  services.foreground.onChange(save);
  return save;
}
