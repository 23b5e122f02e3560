import {
  compact,
  groupBy,
  mapValues,
  sortBy,
  uniq,
  uniqBy,
  uniqWith,
} from 'es-toolkit';
import type {titleFacts} from '../../../db/schema/catalog.js';
import type {LocalizedText} from '../../../i18n/locale.js';
import type {Award, SourceMaterial} from '../../catalog/catalogTypes.js';
import {
  ITEM_ID_PATTERN,
  type WikidataLabel,
  type WikidataStatement,
} from '../wikidata/fetchStatements.js';
import {resolveOptionalText} from './resolveText.js';

export type FactsRecord = Omit<typeof titleFacts.$inferSelect, 'fetchedAt'>;

interface LabeledStatement extends WikidataStatement {
  name: LocalizedText;
  authorName: string | undefined;
}

/** Returns a record for each of `titleIds`. Items without a label are omitted. */
export function mapFacts(
  titleIds: string[],
  statements: WikidataStatement[],
  labels: WikidataLabel[],
): FactsRecord[] {
  const namesByItem = mapValues(
    groupBy(labels, label => label.item),
    resolveLabel,
  );
  const labeledStatements = sortBy(statements, ['item', 'author']).flatMap(
    statement => {
      const name = namesByItem[statement.item];
      const authorName = statement.author && namesByItem[statement.author]?.pt;
      return name ? {name, authorName, ...statement} : [];
    },
  );
  const statementsByTitle = groupBy(
    labeledStatements,
    statement => statement.titleId,
  );

  return titleIds.map(titleId => {
    const {
      won = [],
      nominated = [],
      basedOn = [],
      filmedIn = [],
      setIn = [],
    } = groupBy(
      statementsByTitle[titleId] ?? [],
      statement => statement.relation,
    );
    return {
      titleId,
      awards: mapAwards(won, nominated),
      sourceMaterials: mapSourceMaterials(basedOn),
      filmingLocations: filmedIn.map(({name}) => name),
      narrativeLocations: setIn.map(({name}) => name),
    };
  });
}

/** `mul` is Wikidata's default label for all languages. */
function resolveLabel(labels: WikidataLabel[]): LocalizedText | null {
  const texts = Object.fromEntries(
    labels
      .filter(({label}) => !ITEM_ID_PATTERN.test(label))
      .map(({language, label}) => [language, label]),
  );
  return resolveOptionalText({
    'pt-BR': texts['pt-br'] ?? texts.pt ?? texts.mul,
    'en-US': texts.en ?? texts.mul,
    'es-MX': texts.es ?? texts.mul,
  });
}

/** Wikidata repeats an award on the work and on each winner, with or without a date, and lists most wins as nominations too. */
function mapAwards(
  wins: LabeledStatement[],
  nominations: LabeledStatement[],
): Award[] {
  const awards = [
    ...mapOutcome(wins, 'won'),
    ...mapOutcome(nominations, 'nominated'),
  ];
  return uniqWith(
    awards,
    (first, second) =>
      first.awardId === second.awardId &&
      (first.year === second.year ||
        first.year === null ||
        second.year === null),
  );
}

/** Dated awards come first, so that deduplication keeps them. */
function mapOutcome(
  statements: LabeledStatement[],
  outcome: Award['outcome'],
): Award[] {
  const awards = statements.map(({item, name, date = ''}) => ({
    awardId: item,
    name,
    year: Number.parseInt(date, 10) || null,
    outcome,
  }));
  return sortBy(awards, [award => award.year ?? Infinity]);
}

function mapSourceMaterials(statements: LabeledStatement[]): SourceMaterial[] {
  return uniqBy(statements, statement => statement.item).map(
    ({item, name}) => ({
      name,
      authors: uniq(
        compact(
          statements
            .filter(statement => statement.item === item)
            .map(statement => statement.authorName),
        ),
      ),
    }),
  );
}
