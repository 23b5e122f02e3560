import AsyncStorage from '@react-native-async-storage/async-storage';
import type {DeviceAdapters} from '@/adapters/DeviceAdapters';
import {
  getPracticePack,
  type Locale,
  type PracticePack,
} from '@/services/api/generated/api';
import {chunkedStorage} from '@/services/cache/chunkedStorage';

function getPackKey(locale: Locale): string {
  return `practicePack/${locale}`;
}

function getVersionKey(locale: Locale): string {
  return `${getPackKey(locale)}/version`;
}

async function readDownloadedPack(
  locale: Locale,
): Promise<PracticePack | null> {
  try {
    return JSON.parse(
      (await chunkedStorage.getItem(getPackKey(locale))) ?? 'null',
    );
  } catch {
    // Without a version, the next download replaces the damaged pack.
    await AsyncStorage.removeItem(getVersionKey(locale));
    return null;
  }
}

/** Returns the downloaded pack, else the bundled one. It makes no request. */
export async function loadPracticePack(
  adapters: DeviceAdapters,
  locale: Locale,
): Promise<PracticePack> {
  return (await readDownloadedPack(locale)) ?? adapters.readBundledPack(locale);
}

/** Stores the latest pack if the device lacks it, and resolves to its version. */
export async function downloadPracticePack(
  locale: Locale,
  signal: AbortSignal,
): Promise<number> {
  const storedVersion = await AsyncStorage.getItem(getVersionKey(locale));
  const pack = await getPracticePack(
    storedVersion === null ? {} : {version: Number(storedVersion)},
    {signal},
  );
  if (pack.questions.length > 0) {
    await chunkedStorage.setItem(getPackKey(locale), JSON.stringify(pack));
    await AsyncStorage.setItem(getVersionKey(locale), String(pack.version));
  }
  return pack.version;
}
