import { Platform } from 'react-native';
import uuid from 'react-native-uuid';
import type { Services } from '../services';
import { createNotifier } from './alerts/notifier';
import { clock } from './clock';
import { createDeviceScreen } from './deviceScreen';
import { filePicker } from './filePicker';
import { foreground } from './foreground';
import { locale } from './locale';
import AndroidDateTimePicker from './picker/AndroidDateTimePicker';
import IosDateTimePicker from './picker/IosDateTimePicker';
import { sharer } from './sharer';
import { createSpeaker } from './speaker';
import { storage } from './storage';
import { createAndroidSyncStore } from './sync/androidSyncStore';
import { createICloudSyncStore } from './sync/iCloudSyncStore';

const newId = () => uuid.v4();

export function createPhoneServices(): Services {
  const onIos = Platform.OS === 'ios';
  return {
    clock,
    newId,
    storage,
    syncStore: onIos ? createICloudSyncStore(newId) : createAndroidSyncStore(),
    notifier: createNotifier(),
    speaker: createSpeaker(),
    sharer,
    filePicker,
    foreground,
    locale,
    screen: createDeviceScreen(foreground),
    DateTimePicker: onIos ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
