import { MINUTE, SECOND } from '../../../core/time';
import { createICloudAccount } from '../../../test/native/doubles/iCloud';
import { nativeError } from '../../../test/native/doubles/nativeError';
import { createIPhone, record } from '../../../test/native/syncPhones';
import { SyncRefusedError } from '../../syncStore';

let account;
let phone;

beforeEach(() => {
  jest.useFakeTimers();
  account = createICloudAccount();
  phone = createIPhone(account);
});
afterEach(() => jest.useRealTimers());

const onAnotherDevice = async () =>
  (await createIPhone(account).open().pull(null)).records;

test('keeps one hidden document and one small key, across launches', async () => {
  await phone.open().push([record('a', 1)]);
  await phone.open().push([record('b', 2)]);

  expect(phone.iCloud.documentsModule.createFile).toHaveBeenLastCalledWith(
    expect.stringMatching(/^\/records-.+\.json$/),
    expect.any(String),
    'app_data',
    true,
  );
  expect(account.documents.size).toBe(1);
  expect([...account.keys.values()]).toEqual(['2']);
  expect(await onAnotherDevice()).toEqual([record('a', 1), record('b', 2)]);
});

test('when the key arrives first, the cursor waits for the document', async () => {
  const writer = phone.open();
  const reader = createIPhone(account).open();
  await writer.push([record('a', 1)]);
  const { cursor } = await reader.pull(null);
  account.documentsHeldUp = true;
  await writer.push([record('b', 2)]);
  const wake = jest.fn();
  reader.onChange(wake);

  expect(await reader.pull(cursor)).toEqual({ records: [], cursor });
  account.documentsHeldUp = false;
  jest.advanceTimersByTime(SECOND);

  expect(wake).toHaveBeenCalledTimes(1);
  expect((await reader.pull(cursor)).records).toEqual([record('b', 2)]);
  expect(jest.getTimerCount()).toBe(0);
});

test('a document that never comes holds up no other, and is asked for ever less often', async () => {
  account.keys.set('revision.sold-phone', '4');
  await createIPhone(account)
    .open()
    .push([record('a', 1)]);
  const store = phone.open();
  const { records, cursor } = await store.pull(null);
  const pullAgain = jest.fn(() => store.pull(cursor));
  store.onChange(pullAgain);

  await jest.advanceTimersByTimeAsync(10 * MINUTE);
  pullAgain.mockClear();
  await jest.advanceTimersByTimeAsync(10 * MINUTE);

  expect(records).toEqual([record('a', 1)]);
  expect(pullAgain).toHaveBeenCalledTimes(2);
});

test('reads no document whose revision it has seen', async () => {
  await createIPhone(account)
    .open()
    .push([record('a', 1)]);
  const store = phone.open();
  const { cursor } = await store.pull(null);

  await store.pull(cursor);

  expect(phone.iCloud.documentsModule.readFile).toHaveBeenCalledTimes(1);
});

test("doesn't write over its own document after iOS has evicted it", async () => {
  await phone.open().push([record('a', 1)]);
  phone.iCloud.downloaded.clear();

  account.documentsHeldUp = true;
  await phone.open().push([record('b', 2)]);
  account.documentsHeldUp = false;

  expect(await onAnotherDevice()).toEqual([record('a', 1), record('b', 2)]);
});

test('announces a document that was written just before the app was killed', async () => {
  phone.iCloud.keysModule.kvSetItem.mockRejectedValueOnce(
    nativeError('killed'),
  );
  await expect(phone.open().push([record('a', 1)])).rejects.toThrow();

  await phone.open().push([record('a', 1)]);

  expect(await onAnotherDevice()).toEqual([record('a', 1)]);
});

test('refuses when iCloud Drive is off for the app', async () => {
  phone.iCloud.driveOn = false;

  await expect(phone.open().push([record('a', 1)])).rejects.toThrow(
    SyncRefusedError,
  );
  expect(account.keys.size).toBe(0);
});

test('refuses when the key-value store is full', async () => {
  for (let key = 0; key < 1024; key += 1) {
    account.keys.set(`other.${key}`, '');
  }

  await expect(phone.open().push([record('a', 1)])).rejects.toThrow(
    SyncRefusedError,
  );
});

test.each(['account_change', 'quota_violation', 'initial_sync'])(
  'wakes the app on %s',
  reason => {
    const wake = jest.fn();
    phone.open().onChange(wake);

    phone.iCloud.tell(reason);

    expect(wake).toHaveBeenCalledTimes(1);
  },
);
