import { createFileSystemModule } from '../../test/native/doubles/fileSystem';
import { nativeError } from '../../test/native/doubles/nativeError';
import { launch } from '../../test/native/launch';

const menu = {
  name: 'Noël lunch.csv',
  mimeType: 'text/csv',
  content: 'Crème',
};

function setUp() {
  const fileSystem = createFileSystemModule();
  const open = jest.fn(async () => ({ success: true }));
  launch('android', {
    ReactNativeBlobUtil: fileSystem,
    RNShare: {
      open,
      getConstants: () => ({}),
      isBase64File: async () => false,
    },
  });
  return { open, fileSystem, sharer: require('./sharer').sharer };
}

test('shares text, with its title as the subject of a mail', async () => {
  const { sharer, open } = setUp();

  await sharer.shareText('Shopping list', '2 kg potatoes');

  expect(open.mock.lastCall[0]).toMatchObject({
    message: '2 kg potatoes',
    subject: 'Shopping list',
  });
});

test('shares a file from the cache folder, by a well-formed URL', async () => {
  const { sharer, open, fileSystem } = setUp();

  await sharer.shareFile(menu);

  expect([...fileSystem.files]).toEqual([['/cache/Noël lunch.csv', 'Crème']]);
  expect(open.mock.lastCall[0]).toMatchObject({
    url: 'file:///cache/No%C3%ABl%20lunch.csv',
    type: 'text/csv',
  });
});

test('cancelling the sheet is no error', async () => {
  const { sharer, open } = setUp();
  open.mockResolvedValue({ success: false });

  await expect(sharer.shareText('List', 'Sprouts')).resolves.toBeUndefined();
  await expect(sharer.shareFile(menu)).resolves.toBeUndefined();
});

test("a file that can't be written rejects, and opens no sheet", async () => {
  const { sharer, open, fileSystem } = setUp();
  fileSystem.writeFile.mockRejectedValue(nativeError('ENOSPC'));

  await expect(sharer.shareFile(menu)).rejects.toThrow('ENOSPC');
  expect(open).not.toHaveBeenCalled();
});
