import AsyncStorage from '@react-native-async-storage/async-storage';
import type {SecureStorage} from '@/adapters/DeviceAdapters';

const KEY_PREFIX = 'fakeSecureStorage/';

export const fakeSecureStorage: SecureStorage = {
  getItem: key => AsyncStorage.getItem(KEY_PREFIX + key),
  setItem: (key, value) => AsyncStorage.setItem(KEY_PREFIX + key, value),
  removeItem: key => AsyncStorage.removeItem(KEY_PREFIX + key),
};
