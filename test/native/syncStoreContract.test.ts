import { isNewer } from '../../core/sync/syncRecord';
import { createFakeCloud } from '../../dev/standIns/fakeCloud';
import { SyncRefusedError } from '../../services/syncStore';
import { createICloudAccount } from './doubles/iCloud';
import { nativeError } from './doubles/nativeError';
import { createAndroidPhone, createIPhone, record } from './syncPhones';

// Each gives a store, a way to open the cook's next device, and its mishaps.
function fake() {
  const cloud = createFakeCloud();
  const store = cloud.connect();
  return {
    store,
    nextDevice: () => cloud.connect(),
    setSignedOut: refuse => Object.assign(store.conditions, { refuse }),
    async whileFailing(task) {
      store.conditions.offline = true;
      const outcome = await task();
      store.conditions.offline = false;
      return outcome;
    },
  };
}

function iCloud() {
  const account = createICloudAccount();
  const phone = createIPhone(account);
  return {
    store: phone.open(),
    nextDevice: () => createIPhone(account).open(),
    setSignedOut: out => Object.assign(phone.iCloud, { signedIn: !out }),
    whileFailing(task) {
      phone.iCloud.documentsModule.createFile.mockRejectedValueOnce(
        nativeError('ERR_WRITE_ERROR'),
      );
      return task();
    },
  };
}

function android() {
  const phone = createAndroidPhone();
  return {
    store: phone.open(),
    nextDevice: () => phone.setUpNewPhone().open(),
    whileFailing(task) {
      phone.fileSystem.writeFile.mockRejectedValueOnce(nativeError('ENOSPC'));
      return task();
    },
  };
}

const byKey = (a, b) => a.key.localeCompare(b.key);
const everythingIn = async store =>
  [...(await store.pull(null)).records].sort(byKey);

describe.each(Object.entries({ fake, iCloud, android }))(
  '%s',
  (_name, setUp) => {
    test('starts empty', async () => {
      const { store } = setUp();

      expect(await everythingIn(store)).toEqual([]);
      expect(await store.cameWithPlans()).toBe(false);
    });

    test('carries records to the next device exactly', async () => {
      const { store, nextDevice } = setUp();
      const records = [
        record('dish/1#a', 1, {
          value: { name: 'Crème "brûlée" 🦃\n\\', kg: 1.5 },
        }),
        record('plan', 2, { value: null }),
        record('settings', 3, { planId: null }),
      ];

      await store.push(records);

      expect(await everythingIn(nextDevice())).toEqual(records);
    });

    test('keeps the newest for each key, and the greater device in a tie', async () => {
      const { store, nextDevice } = setUp();
      const deletion = record('a', 5, { value: null });
      const tieWinner = record('b', 5, { deviceId: 'z' });

      await store.push([deletion, record('b', 5)]);
      await store.push([record('a', 4), tieWinner]);
      const second = nextDevice();
      await second.push([record('a', 3), record('b', 5, { deviceId: 'm' })]);

      expect(await everythingIn(second)).toEqual([deletion, tieWinner]);
    });

    test('gives what came after a cursor, even with an older stamp', async () => {
      const { store } = setUp();
      await store.push([record('a', 9000)]);
      const first = await store.pull(null);

      await store.push([record('b', 1)]);
      const second = await store.pull(first.cursor);

      expect(second.records).toEqual([record('b', 1)]);
      expect((await store.pull(second.cursor)).records).toEqual([]);
    });

    test('loses nothing when pushes overlap', async () => {
      const { store, nextDevice } = setUp();
      const records = ['a', 'b', 'c'].map(key => record(key, 1));

      await Promise.all(records.map(one => store.push([one])));

      expect(await everythingIn(nextDevice())).toEqual(records);
    });

    test('takes thousands of records, and the same ones again', async () => {
      const { store, nextDevice } = setUp();
      const records = Array.from({ length: 5000 }, (_, n) =>
        record(`k${n}`, n),
      );

      await store.push(records);
      await store.push(records);

      expect(await everythingIn(nextDevice())).toEqual(records.sort(byKey));
    });

    test('a failure is no refusal, and the push can be made again', async () => {
      const { store, nextDevice, whileFailing } = setUp();
      const push = () => store.push([record('a', 1)]);

      const error = await whileFailing(() => push().catch(thrown => thrown));
      await push();

      expect(error).toBeInstanceOf(Error);
      expect(error).not.toBeInstanceOf(SyncRefusedError);
      expect(await everythingIn(nextDevice())).toEqual([record('a', 1)]);
    });

    test('works again after sync was switched off', async () => {
      const { store, nextDevice } = setUp();
      await store.push([record('a', 1)]);

      await store.withdraw();
      await store.push([record('a', 1)]);

      expect(await everythingIn(nextDevice())).toEqual([record('a', 1)]);
    });
  },
);

describe.each(Object.entries({ fake, iCloud }))(
  '%s, being live',
  (_name, setUp) => {
    test('wakes another device until it unsubscribes', async () => {
      const { store, nextDevice } = setUp();
      const listener = jest.fn();
      const unsubscribe = nextDevice().onChange(listener);

      await store.push([record('a', 1)]);
      unsubscribe();
      await store.push([record('a', 2)]);

      expect(store.reach).toBe('live');
      expect(listener).toHaveBeenCalledTimes(1);
    });

    test('brings two devices that edit one record to the same end', async () => {
      const { store, nextDevice } = setUp();
      const other = nextDevice();
      const cursors = [await store.pull(null), await other.pull(null)];
      const winner = record('a', 7, { deviceId: 'b' });

      await other.push([winner]);
      await store.push([record('a', 6)]);

      for (const [index, device] of [store, other].entries()) {
        const { records } = await device.pull(cursors[index].cursor);
        expect(records.reduce((a, b) => (isNewer(a, b) ? a : b))).toEqual(
          winner,
        );
      }
    });

    test('refuses while signed out, and carries on afterwards', async () => {
      const { store, nextDevice, setSignedOut } = setUp();

      setSignedOut(true);
      await expect(store.push([record('a', 1)])).rejects.toThrow(
        SyncRefusedError,
      );
      await expect(store.pull(null)).rejects.toThrow(SyncRefusedError);
      setSignedOut(false);
      await store.push([record('b', 2)]);

      expect(await everythingIn(nextDevice())).toEqual([record('b', 2)]);
    });
  },
);
