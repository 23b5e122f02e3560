import type {DeviceAdapters} from '@/adapters/DeviceAdapters';
import {
  createFakeFileSharing,
  type FakeFileSharing,
} from './createFakeFileSharing';
import {fakeSecureStorage} from './fakeSecureStorage';
import {FakeTrailerPlayer} from './FakeTrailerPlayer';
import {SvgLinearGradient} from './SvgLinearGradient';

export interface FakeAdapters extends DeviceAdapters {
  fileSharing: FakeFileSharing;
}

export function createFakeAdapters(): FakeAdapters {
  return {
    pushGateway: {
      requestPermission: async () => true,
      registerToken: async () => {},
      unregisterToken: async () => {},
      onMessage: () => () => {},
    },
    reminderScheduler: {replaceReminders: async () => {}},
    widgetStore: {saveSnapshot: async () => {}},
    secureStorage: fakeSecureStorage,
    fileSharing: createFakeFileSharing(),
    TrailerPlayer: FakeTrailerPlayer,
    LinearGradient: SvgLinearGradient,
  };
}
