import type { Ledger } from '../../core/ledger/ledger';
import { markSent, receive, unsentRecords } from '../../core/sync/queue';
import { SECOND } from '../../core/time';
import { SyncRefusedError } from '../../services/syncStore';
import { changeAroundCook } from '../actions/changeAroundCook';
import { setSync } from '../actions/syncActions';
import { selectDevice, selectUnsentCount } from '../selectors';
import { statusChanged, type Status } from '../slices/statusSlice';
import type { StoreContext } from '../types';
import { oneAtATime } from './oneAtATime';
import { retryTimer } from './retryTimer';

const RETRY_AFTER = 30 * SECOND;

/** Sends the queue and takes in other devices' changes. No screen ever waits for it. */
export function startSyncing({
  services,
  dispatch,
  getState,
  watch,
}: StoreContext) {
  const { syncStore, clock, foreground } = services;
  const device = () => selectDevice(getState());
  let shouldPush = false;
  let ownChange: Ledger | undefined;

  function update(change: (ledger: Ledger) => Ledger) {
    if (device().syncOn) {
      dispatch(
        changeAroundCook(
          ledger => (ownChange = change(ledger)),
          'Another device has changed the times.',
        ),
      );
    }
  }

  async function exchange() {
    dispatch(statusChanged({ sync: 'syncing' }));
    const queue = shouldPush ? unsentRecords(getState().ledger) : [];
    shouldPush = false;
    if (queue.length > 0) {
      await syncStore.push(queue);
      update(ledger => markSent(ledger, queue));
    }
    const { records, cursor } = await syncStore.pull(device().cursor);
    update(ledger => receive(ledger, records, cursor, clock.now()));
  }

  async function followSwitch() {
    const { syncOn } = device();
    if (syncOn !== null) {
      return syncOn ? exchange() : syncStore.withdraw();
    }
    if ((await syncStore.cameWithPlans()) && device().syncOn === null) {
      dispatch(setSync(true));
    }
  }

  const pull = oneAtATime(async () => {
    let sync: Status['sync'] = 'idle';
    try {
      await followSwitch();
    } catch (error) {
      sync = error instanceof SyncRefusedError ? 'paused' : 'offline';
      shouldPush = true;
    }
    dispatch(statusChanged({ sync }));
    retryIf(
      sync !== 'idle' ||
        (device().syncOn === true && selectUnsentCount(getState()) > 0),
    );
  });

  function pushAndPull() {
    shouldPush = true;
    pull();
  }
  const retryIf = retryTimer(clock, RETRY_AFTER, pushAndPull);

  // What a pull makes this device stamp again waits for the retry. Sent at once,
  // it would have two devices that cook one plan answering each other for ever.
  watch(
    state => state.ledger,
    ledger => ledger.device.syncOn && ledger !== ownChange && pushAndPull(),
  );
  watch(state => selectDevice(state).syncOn, pushAndPull);
  foreground.onChange(pushAndPull);
  syncStore.onChange(pull);
  pushAndPull();
}
