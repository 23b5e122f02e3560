import AsyncStorage from '@react-native-async-storage/async-storage';
import {randomUUID} from 'expo-crypto';

const PUSH_TOKEN_KEY = 'push/token';
const DISPLAYED_IDS_KEY = 'push/displayedIds';

export async function getOrCreatePushToken(): Promise<string> {
  const pushToken =
    (await AsyncStorage.getItem(PUSH_TOKEN_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(PUSH_TOKEN_KEY, pushToken);
  return pushToken;
}

export async function readDisplayedIds(): Promise<string[]> {
  return (await AsyncStorage.getItem(DISPLAYED_IDS_KEY))?.split(',') ?? [];
}

export function saveDisplayedIds(notificationIds: string[]): Promise<void> {
  return AsyncStorage.setItem(DISPLAYED_IDS_KEY, notificationIds.join(','));
}

export function clearPushStorage(): Promise<void> {
  return AsyncStorage.multiRemove([PUSH_TOKEN_KEY, DISPLAYED_IDS_KEY]);
}
