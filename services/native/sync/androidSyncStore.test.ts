import { nativeError } from '../../../test/native/doubles/nativeError';
import {
  BACKED_UP_FILE,
  createAndroidPhone,
  record,
} from '../../../test/native/syncPhones';
import { SyncRefusedError } from '../../syncStore';

const NO_FILES = {};
let phone;

beforeEach(() => {
  phone = createAndroidPhone();
});

const recordsOn = async device => (await device.open().pull(null)).records;

const planOfKilobytes = (planId, stamp, kilobytes) =>
  Array.from({ length: kilobytes }, (_, dish) =>
    record(`${planId}/${dish}`, dish === 0 ? stamp : 0, {
      planId,
      value: '🦃é'.repeat(50),
    }),
  );

test("a new phone gets the daily backup, and Block Store's later changes", async () => {
  const store = phone.open();
  await store.push([record('a', 1), ...planOfKilobytes('feast', 2, 70)]);
  const lastNight = phone.autoBackup();
  await store.push([record('a', 3, { value: null }), record('b', 4)]);

  const newStore = phone.setUpNewPhone(lastNight).open();

  expect(newStore.reach).toBe('new_phone');
  expect(await newStore.cameWithPlans()).toBe(true);
  expect((await newStore.pull(null)).records).toEqual([
    record('a', 3, { value: null }),
    ...planOfKilobytes('feast', 2, 70),
    record('b', 4),
  ]);
});

test('Block Store holds the most recently changed plans, as many whole ones as fit', async () => {
  const newest = planOfKilobytes('newest', 5, 30);
  const newer = planOfKilobytes('newer', 4, 25);
  const noRoom = planOfKilobytes('no-room', 3, 25);
  const small = planOfKilobytes('small', 2, 5);

  await phone.open().push([...noRoom, ...small, ...newest, ...newer]);

  expect(await recordsOn(phone.setUpNewPhone(NO_FILES))).toEqual([
    ...newest,
    ...newer,
    ...small,
  ]);
});

test('settings and deletions alone are not plans from an old phone', async () => {
  await phone
    .open()
    .push([
      record('settings', 1, { planId: null }),
      record('a', 2, { value: null }),
    ]);

  expect(await phone.setUpNewPhone().open().cameWithPlans()).toBe(false);
});

test('hands the backup nothing until the first push, or after sync goes off', async () => {
  const store = phone.open();
  await store.withdraw();
  await store.cameWithPlans();
  expect(phone.fileSystem.files.size).toBe(0);

  await store.push([record('a', 1)]);
  expect([...phone.fileSystem.files.keys()]).toEqual([BACKED_UP_FILE]);

  await store.withdraw();
  expect(phone.fileSystem.files.size).toBe(0);
  expect(phone.blockStore.entries).toEqual({});
});

test('carries on with Auto Backup alone without Play services', async () => {
  phone.blockStore.playServices = false;
  const store = phone.open();

  await store.push([record('a', 1)]);

  expect(await recordsOn(phone.setUpNewPhone())).toEqual([record('a', 1)]);
  await expect(store.withdraw()).resolves.toBeUndefined();
});

test("what Block Store couldn't give at first launch comes at the next", async () => {
  await phone.open().push([record('old', 1)]);
  const newPhone = phone.setUpNewPhone(NO_FILES);
  newPhone.blockStore.retrieveAll.mockRejectedValueOnce(nativeError('failed'));
  const firstLaunch = newPhone.open();
  await firstLaunch.push([record('new', 2)]);
  const { cursor } = await firstLaunch.pull(null);

  const { records } = await newPhone.open().pull(cursor);

  expect(records).toEqual([record('old', 1)]);
});

test('a Block Store write that stopped halfway gives no part of a plan', async () => {
  await phone.open().push(planOfKilobytes('feast', 1, 10));
  delete phone.blockStore.entries['recent.2'];

  expect(await recordsOn(phone.setUpNewPhone(NO_FILES))).toEqual([]);
});

test('a snapshot write that stopped halfway leaves the last one whole', async () => {
  await phone.open().push([record('a', 1)]);
  phone.fileSystem.writeFile.mockImplementationOnce(
    async (path, _encoding, text) => {
      phone.fileSystem.files.set(path, text.slice(0, 20));
      throw nativeError('ENOSPC');
    },
  );
  phone.blockStore.playServices = false;

  await expect(phone.open().push([record('b', 2)])).rejects.toThrow();

  expect(await recordsOn(phone)).toEqual([record('a', 1)]);
});

test('a kill between deleting the snapshot and renaming its draft loses nothing', async () => {
  phone.blockStore.playServices = false;
  await phone.open().push([record('a', 1)]);
  phone.fileSystem.mv.mockImplementationOnce((_from, to, done) => {
    phone.fileSystem.files.delete(to);
    done('killed');
  });

  await expect(phone.open().push([record('b', 2)])).rejects.toThrow();

  expect(await recordsOn(phone)).toEqual([record('a', 1), record('b', 2)]);
});

test("refuses more than Auto Backup's 25 MB, and keeps what it had", async () => {
  const store = phone.open();
  await store.push([record('a', 1)]);

  await expect(
    store.push([record('b', 2, { value: 'x'.repeat(25_000_000) })]),
  ).rejects.toThrow(SyncRefusedError);

  expect((await store.pull(null)).records).toEqual([record('a', 1)]);
});

test("a deleted plan's contents leave the backup", async () => {
  const deletion = record('life:a', 2, { planId: 'a', value: null });
  const store = phone.open();
  await store.push([record('plan:a', 1, { planId: 'a' })]);
  await store.push([deletion]);

  expect(await recordsOn(phone.setUpNewPhone(phone.autoBackup()))).toEqual([
    deletion,
  ]);
});
