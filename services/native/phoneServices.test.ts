import { z } from 'zod';
import { createFileSystemModule } from '../../test/native/doubles/fileSystem';
import { createNotifeeModule } from '../../test/native/doubles/notifee';
import { launch } from '../../test/native/launch';

jest.mock('@iternio/react-native-tts', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));

// iCloud's modules aren't linked on Android, nor Block Store's on iOS.
function launchWithNeitherCloud(os) {
  launch(os, {
    NotifeeApiModule: createNotifeeModule(),
    ReactNativeBlobUtil: createFileSystemModule(),
    RNBootSplash: {},
    RNDocumentPicker: {},
    RNLocalize: {},
    RNShare: { getConstants: () => ({}) },
  });
  return require('./phoneServices').createPhoneServices();
}

test.each([
  ['ios', 'live', 'IosDateTimePicker'],
  ['android', 'new_phone', 'AndroidDateTimePicker'],
])("%s starts without the other platform's cloud", (os, reach, picker) => {
  const services = launchWithNeitherCloud(os);

  expect(services.syncStore.reach).toBe(reach);
  expect(services.DateTimePicker.name).toBe(picker);
});

test('new ids are distinct UUIDs', () => {
  const { newId } = launchWithNeitherCloud('ios');

  expect(z.uuid().parse(newId())).not.toBe(newId());
});
