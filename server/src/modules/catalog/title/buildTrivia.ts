import {compact, uniq} from 'es-toolkit';
import {formatList} from '../../../i18n/formatList.js';
import type {Locale, LocalizedText} from '../../../i18n/locale.js';
import {formatDollars} from './formatDollars.js';
import type {TitleRecord} from './titleQuery.js';
import {TRIVIA_TEMPLATES} from './triviaTemplates.js';

const MAX_LOCATION_COUNT = 4;
/** TMDB stores an unknown amount as 0, and some contributors enter millions as units. */
const MIN_PLAUSIBLE_DOLLARS = 1000;

function formatLocations(locations: LocalizedText[], locale: Locale): string {
  const names = uniq(locations.map(location => location[locale]));
  return formatList(names.slice(0, MAX_LOCATION_COUNT), locale);
}

function describeFinances(
  {details}: TitleRecord,
  locale: Locale,
): string | null {
  const templates = TRIVIA_TEMPLATES[locale];
  const [budget, revenue] = [details?.budget, details?.revenue].map(amount =>
    amount && amount >= MIN_PLAUSIBLE_DOLLARS
      ? formatDollars(amount, locale)
      : null,
  );
  if (budget) {
    return revenue
      ? templates.budgetAndRevenue(budget, revenue)
      : templates.budget(budget);
  }
  return revenue ? templates.revenue(revenue) : null;
}

function describeSourceMaterial(
  {facts}: TitleRecord,
  locale: Locale,
): string | null {
  const templates = TRIVIA_TEMPLATES[locale];
  const source = facts?.sourceMaterials[0];
  if (!source) {
    return null;
  }
  return source.authors.length > 0
    ? templates.authoredSourceMaterial(
        source.name[locale],
        formatList(source.authors, locale),
      )
    : templates.sourceMaterial(source.name[locale]);
}

/** Returns the editors' sentences, then those generated from facts. */
export function buildTrivia(record: TitleRecord, locale: Locale): string[] {
  const templates = TRIVIA_TEMPLATES[locale];
  const filmingLocations = formatLocations(
    record.facts?.filmingLocations ?? [],
    locale,
  );
  const narrativeLocations = formatLocations(
    record.facts?.narrativeLocations ?? [],
    locale,
  );
  return compact([
    ...record.editorTrivia.map(text => text[locale]),
    filmingLocations && templates.filmingLocations(filmingLocations),
    narrativeLocations && templates.setting(narrativeLocations),
    describeFinances(record, locale),
    describeSourceMaterial(record, locale),
  ]);
}
