import type { ComponentType } from 'react';
import type { NewId } from '../core/records/meal';
import type {
  Clock,
  DateTimePickerProps,
  DeviceScreen,
  Foreground,
  Locale,
} from './device';
import type { FilePicker, Sharer } from './files';
import type { Notifier } from './notifier';
import type { Speaker } from './speaker';
import type { KeyValueStorage } from './storage';
import type { SyncStore } from './syncStore';

/** Everything that the app needs from the phone. An entry point hands it in. */
export interface Services {
  clock: Clock;
  newId: NewId;
  storage: KeyValueStorage;
  syncStore: SyncStore;
  notifier: Notifier;
  speaker: Speaker;
  sharer: Sharer;
  filePicker: FilePicker;
  foreground: Foreground;
  locale: Locale;
  screen: DeviceScreen;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
