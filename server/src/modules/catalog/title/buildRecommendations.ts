import {intersection, uniqBy} from 'es-toolkit';
import {formatList} from '../../../i18n/formatList.js';
import type {Locale, LocalizedText} from '../../../i18n/locale.js';
import {toGenres} from '../genres.js';
import {toTitleSummary} from '../titleSummary.js';
import type {Recommendation} from './schemas.js';
import type {TitleRecord} from './titleQuery.js';

const MAX_RECOMMENDATION_COUNT = 12;
const MAX_FRANCHISE_TITLE_COUNT = 2;
const MAX_LABEL_GENRE_COUNT = 2;

const FRANCHISE_LABEL: LocalizedText = {
  pt: 'Da mesma franquia',
  en: 'Same franchise',
  es: 'De la misma saga',
};
const DIRECTOR_LABEL: LocalizedText = {
  pt: 'Direção de',
  en: 'Directed by',
  es: 'Dirección de',
};
const CREATOR_LABEL: LocalizedText = {
  pt: 'Criação de',
  en: 'Created by',
  es: 'Creación de',
};
const GENRE_LABEL: LocalizedText = {pt: 'Mais', en: 'More', es: 'Más'};

/** Starts with the sequels and wraps around to the first title. */
function recommendByFranchise(
  {summary, franchiseTitles}: TitleRecord,
  locale: Locale,
): Recommendation[] {
  const titleIndex = franchiseTitles.findIndex(({id}) => id === summary.id);
  const sequels = franchiseTitles.filter((_title, index) => index > titleIndex);
  const prequels = franchiseTitles.filter(
    (_title, index) => index < titleIndex,
  );
  return [...sequels, ...prequels]
    .slice(0, MAX_FRANCHISE_TITLE_COUNT)
    .map(row => ({
      title: toTitleSummary(row, locale),
      reason: 'sameFranchise',
      label: FRANCHISE_LABEL[locale],
    }));
}

function recommendByDirector(
  record: TitleRecord,
  locale: Locale,
): Recommendation[] {
  return record.directorTitles.map(({personName, role, ...row}) => {
    const labelPrefix = role === 'creator' ? CREATOR_LABEL : DIRECTOR_LABEL;
    return {
      title: toTitleSummary(row, locale),
      reason: 'sharedDirector',
      label: `${labelPrefix[locale]} ${personName}`,
    };
  });
}

function recommendByGenre(
  record: TitleRecord,
  locale: Locale,
): Recommendation[] {
  const franchiseTitleIds = new Set(record.franchiseTitles.map(({id}) => id));
  return record.genreTitles
    .filter(({id}) => !franchiseTitleIds.has(id))
    .map(({genreIds, ...row}) => {
      const genreNames = toGenres(
        intersection(record.genreIds, genreIds),
        locale,
      )
        .slice(0, MAX_LABEL_GENRE_COUNT)
        .map(genre => genre.name.toLowerCase());
      return {
        title: toTitleSummary(row, locale),
        reason: 'genreOverlap',
        label: `${GENRE_LABEL[locale]} ${formatList(genreNames, locale)}`,
      };
    });
}

/** A title that qualifies twice keeps the more specific reason. */
export function buildRecommendations(
  record: TitleRecord,
  locale: Locale,
): Recommendation[] {
  return uniqBy(
    [
      ...recommendByFranchise(record, locale),
      ...recommendByDirector(record, locale),
      ...recommendByGenre(record, locale),
    ],
    ({title}) => title.id,
  ).slice(0, MAX_RECOMMENDATION_COUNT);
}
