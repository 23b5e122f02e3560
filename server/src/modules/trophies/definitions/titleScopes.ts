import {COUNTRY_SCOPES} from './countryScopes.js';
import {DECADE_SCOPES} from './decadeScopes.js';
import type {Scope} from './definitionTypes.js';
import {GENRE_SCOPES} from './genreScopes.js';

const FORMAT_SCOPES: Scope[] = [
  {
    id: 'movies',
    icon: 'clapperboard',
    includesEvent: ({title}) => title?.type === 'movie',
    texts: {
      pt: ['Sétima arte', 'filmes', 'de filmes'],
      en: ['Silver screen', 'movies', 'Movie'],
      es: ['Séptimo arte', 'películas', 'de películas'],
    },
  },
  {
    id: 'series',
    icon: 'tv',
    includesEvent: ({title}) => title?.type === 'series',
    texts: {
      pt: ['Só mais um episódio', 'séries', 'de séries'],
      en: ['One more episode', 'series', 'Series'],
      es: ['Un capítulo más', 'series', 'de series'],
    },
  },
  {
    id: 'dramas',
    icon: 'heart',
    includesEvent: ({title}) => title?.isDrama === true,
    texts: {
      pt: ['Coração dorameiro', 'doramas', 'de doramas'],
      en: ['Second lead syndrome', 'Asian dramas', 'Asian drama'],
      es: ['Corazón doramero', 'doramas', 'de doramas'],
    },
  },
];

/** Portuguese and Spanish modifiers are feminine, so a metric must put them after a feminine noun. */
export const TITLE_SCOPES: Scope[] = [
  ...FORMAT_SCOPES,
  ...GENRE_SCOPES,
  ...DECADE_SCOPES,
  ...COUNTRY_SCOPES,
];
