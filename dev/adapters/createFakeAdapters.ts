import type {DeviceAdapters} from '@/adapters/DeviceAdapters';
import {
  createFakeFileSharing,
  type FakeFileSharing,
} from './createFakeFileSharing';
import {
  createFakePushGateway,
  type FakePushGateway,
} from './createFakePushGateway';
import {
  createFakeReminderScheduler,
  type FakeReminderScheduler,
} from './createFakeReminderScheduler';
import {
  createFakeWidgetStore,
  type FakeWidgetStore,
} from './createFakeWidgetStore';
import {fakeSecureStorage} from './fakeSecureStorage';
import {FakeTrailerPlayer} from './FakeTrailerPlayer';
import {SvgLinearGradient} from './SvgLinearGradient';

export interface FakeAdapters extends DeviceAdapters {
  pushGateway: FakePushGateway;
  reminderScheduler: FakeReminderScheduler;
  widgetStore: FakeWidgetStore;
  fileSharing: FakeFileSharing;
}

export function createFakeAdapters(
  readBundledPack: DeviceAdapters['readBundledPack'],
): FakeAdapters {
  return {
    pushGateway: createFakePushGateway(),
    reminderScheduler: createFakeReminderScheduler(),
    widgetStore: createFakeWidgetStore(),
    secureStorage: fakeSecureStorage,
    fileSharing: createFakeFileSharing(),
    readBundledPack,
    // Neither Jest nor the preview has system UI to theme.
    applySystemTheme: () => {},
    TrailerPlayer: FakeTrailerPlayer,
    LinearGradient: SvgLinearGradient,
  };
}
