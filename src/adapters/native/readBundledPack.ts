import {Mutex} from 'async-mutex';
import {Asset} from 'expo-asset';
import {File} from 'expo-file-system';
import type {Locale, PracticePack} from '@/services/api/generated/api';
import {PRACTICE_PACK_ASSETS} from '../practicePackAssets';

// On Android, a concurrent `downloadAsync` would truncate the file while it is read.
const mutex = new Mutex();

export function readBundledPack(locale: Locale): Promise<PracticePack> {
  return mutex.runExclusive(async () => {
    const asset = Asset.fromModule(PRACTICE_PACK_ASSETS[locale]);
    // A release build makes no request: Android copies the resource to the
    // cache directory, and iOS returns the path inside the app bundle.
    const {localUri, uri} = await asset.downloadAsync();
    return new File(localUri ?? uri).json();
  });
}
