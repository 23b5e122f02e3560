import {mapValues} from 'es-toolkit';
import type {TmdbCollection} from '../tmdb/resourceSchemas.js';
import {collectTranslations, resolveText} from './resolveText.js';
import type {FranchiseRecord} from './titleRecord.js';

/** "Star Wars Collection", "Star Wars: Coleção", "Coleção Star Wars". */
const COLLECTION_AFFIX_PATTERN =
  /^(coleção|colección)[\s:–-]+|[\s:–(-]+(collection|coleção|coletânea|colección)\)?$/gi;

export function mapFranchise(collection: TmdbCollection): FranchiseRecord {
  const name = resolveText(
    collectTranslations(collection.translations, 'title'),
    collection.name,
  );
  return {
    id: collection.id,
    name: mapValues(name, text => text.replace(COLLECTION_AFFIX_PATTERN, '')),
    backdropPath: collection.backdrop_path,
  };
}
