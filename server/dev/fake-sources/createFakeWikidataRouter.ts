import {identity, mapValues} from 'es-toolkit';
import {Router, urlencoded} from 'express';
import type {LocalizedText} from '../../src/i18n/locale.js';
import type {SampleCatalog} from '../sample-catalog/loadSampleCatalog.js';
import type {SampleTitle} from '../sample-catalog/sampleSchemas.js';
import {deriveId} from './deriveId.js';

const ENTITY_URI = 'http://www.wikidata.org/entity/';
/** The title ids of a statement query, or the item ids of a label query. */
const QUERY_KEY_PATTERN = /(?:movie|series):\d+|Q\d+/g;

type Row = Record<string, string>;

/**
 * Answers the importer's two queries by the ids that they list, without evaluating SPARQL.
 * `getSampleTitleId` selects the title of `catalog` whose statements a requested title gets.
 */
export function createFakeWikidataRouter(
  catalog: SampleCatalog,
  getSampleTitleId: (titleId: string) => string = identity,
): Router {
  const labelsByItemId = new Map<string, Row[]>();

  function registerItem(labels: LocalizedText | {mul: string}): string {
    const itemId = `Q${deriveId('mul' in labels ? labels.mul : `${labels.en}/${labels.pt}`)}`;
    const item = ENTITY_URI + itemId;
    labelsByItemId.set(
      itemId,
      Object.entries(labels).map(([language, label]) => ({
        item,
        language,
        label,
      })),
    );
    return item;
  }

  function createStatements({
    awards,
    sourceMaterial,
    filmingLocations,
    narrativeLocations,
  }: SampleTitle): Row[] {
    return [
      ...awards.map(({award, year, outcome}) => ({
        relation: outcome,
        item: registerItem(getAwardName(catalog, award)),
        date: `${year}-01-01T00:00:00Z`,
      })),
      ...(sourceMaterial
        ? [
            {
              relation: 'basedOn',
              item: registerItem(sourceMaterial.name),
              author: registerItem({mul: sourceMaterial.author}),
            },
          ]
        : []),
      ...filmingLocations.map(name => ({
        relation: 'filmedIn',
        item: registerItem(name),
      })),
      ...narrativeLocations.map(name => ({
        relation: 'setIn',
        item: registerItem(name),
      })),
    ];
  }

  const statementsByTitleId = new Map(
    catalog.titles.map(title => [title.id, createStatements(title)]),
  );

  function listStatements(titleId: string): Row[] {
    return (statementsByTitleId.get(getSampleTitleId(titleId)) ?? []).map(
      row => ({titleId, ...row}),
    );
  }

  return Router().post('/', urlencoded(), (request, response) => {
    const keys = String(request.body.query).match(QUERY_KEY_PATTERN) ?? [];
    response.json(
      createSparqlBody(
        keys.flatMap(key =>
          key.startsWith('Q')
            ? (labelsByItemId.get(key) ?? [])
            : listStatements(key),
        ),
      ),
    );
  });
}

export function createSparqlBody(rows: Row[]): object {
  return {
    head: {vars: [...new Set(rows.flatMap(Object.keys))]},
    results: {
      bindings: rows.map(row =>
        mapValues(row, value => ({
          type: value.startsWith(ENTITY_URI) ? 'uri' : 'literal',
          value,
        })),
      ),
    },
  };
}

function getAwardName({awards}: SampleCatalog, award: string): LocalizedText {
  const name = awards[award];
  if (!name) {
    throw new Error(`award must be a key of awards.yaml, received "${award}"`);
  }
  return name;
}
