import {Asset} from 'expo-asset';
import {PRACTICE_PACK_ASSETS} from '@/adapters/practicePackAssets';
import type {Locale, PracticePack} from '@/services/api/generated/api';

async function fetchPackText(locale: Locale): Promise<string> {
  const {uri} = Asset.fromModule(PRACTICE_PACK_ASSETS[locale]);
  return (await fetch(uri)).text();
}

/** Fetched at launch, so that the packs are available offline, as on a phone. */
const packTexts: Record<Locale, Promise<string>> = {
  pt: fetchPackText('pt'),
  en: fetchPackText('en'),
  es: fetchPackText('es'),
};
// A reload aborts the requests, which must not be an unhandled rejection.
void Promise.allSettled(Object.values(packTexts));

export async function readPreloadedPack(locale: Locale): Promise<PracticePack> {
  return JSON.parse(await packTexts[locale]);
}
