import { createFileSystemModule } from '../../test/native/doubles/fileSystem';
import { nativeError } from '../../test/native/doubles/nativeError';
import { launch } from '../../test/native/launch';

const uri = 'content://drive/document/7';

function setUp(size = 1234) {
  const fileSystem = createFileSystemModule({ '/my cache/picked': '{"é":1}' });
  const native = {
    pick: jest.fn(async () => [{ uri, size }]),
    keepLocalCopy: jest.fn(async () => [
      { status: 'success', localUri: 'file:///my%20cache/picked' },
    ]),
  };
  launch('android', {
    ReactNativeBlobUtil: fileSystem,
    RNDocumentPicker: native,
  });
  return { native, fileSystem, picker: require('./filePicker').filePicker };
}

test('offers every type of file, and gives its size without copying it', async () => {
  const { picker, native } = setUp();

  const file = await picker.pick();

  expect(native.pick.mock.lastCall[0].type).toEqual(['*/*']);
  expect(file.sizeBytes).toBe(1234);
  expect(native.keepLocalCopy).not.toHaveBeenCalled();
});

test('reads a copy in the cache, at its decoded path', async () => {
  const { picker, native } = setUp();

  expect(await (await picker.pick()).readText()).toBe('{"é":1}');
  expect(native.keepLocalCopy.mock.lastCall[0]).toMatchObject({
    files: [{ uri }],
    destination: 'cachesDirectory',
  });
});

test('measures the copy when the provider gives no size', async () => {
  const { picker, native } = setUp(null);

  const file = await picker.pick();
  await file.readText();

  expect(file.sizeBytes).toBe(8);
  expect(native.keepLocalCopy).toHaveBeenCalledTimes(1);
});

test('cancelling gives null, and any other failure rejects', async () => {
  const { picker, native } = setUp();
  native.pick
    .mockRejectedValueOnce(nativeError('OPERATION_CANCELED'))
    .mockRejectedValueOnce(nativeError('UNABLE_TO_OPEN_FILE_TYPE'));

  expect(await picker.pick()).toBeNull();
  await expect(picker.pick()).rejects.toThrow('UNABLE_TO_OPEN_FILE_TYPE');
});

test('a copy that resolves with an error rejects', async () => {
  const { picker, native } = setUp();
  native.keepLocalCopy.mockResolvedValue([
    { status: 'error', copyError: 'Offline' },
  ]);

  await expect((await picker.pick()).readText()).rejects.toThrow('Offline');
});

test("a file that isn't text rejects", async () => {
  const { picker, fileSystem } = setUp();
  fileSystem.readFile.mockResolvedValue(undefined);

  await expect((await picker.pick()).readText()).rejects.toThrow('UTF-8');
});
