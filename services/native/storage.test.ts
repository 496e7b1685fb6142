import { createStorageModule } from '../../test/native/doubles/asyncStorage';
import { launch } from '../../test/native/launch';

function setUp() {
  const native = createStorageModule();
  launch('android', { RNAsyncStorage: native });
  return { native, ...require('./storage') };
}

test("writes 2,000 plans in one transaction, and reads them within SQLite's limit", async () => {
  const { storage, native } = setUp();
  const plans = Object.fromEntries(
    Array.from({ length: 2000 }, (_, n) => [`plan/${n}`, `{"n":${n}}`]),
  );

  await storage.setMany(plans);

  expect(native.setValues).toHaveBeenCalledTimes(1);
  expect(native.setValues.mock.lastCall[0]).toBe('trimmings');
  expect(await storage.readAll()).toEqual(plans);
});

test("the adapters' notes are not among the app's keys", async () => {
  const { storage, installNotes } = setUp();

  await installNotes.setItem('note', 'yes');

  expect(await storage.readAll()).toEqual({});
});

test('a failed write rejects', async () => {
  const { storage, native } = setUp();
  native.setValues.mockRejectedValue(new Error('disk is full'));

  await expect(storage.setMany({ a: '1' })).rejects.toThrow('disk is full');
});
