import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type {SecureStorage} from '../DeviceAdapters';

/** By default, iOS hides an item while the phone is locked, which is when background tasks usually run. */
const OPTIONS = {keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY};

export const secureStorage: SecureStorage = {
  getItem: key => getItemAsync(key, OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, OPTIONS),
  removeItem: key => deleteItemAsync(key, OPTIONS),
};
