import {and, isNull, or} from 'drizzle-orm';
import {compact, groupBy, partition, sortBy} from 'es-toolkit';
import {equalsAny} from '../../db/bulkQueries.js';
import type {Database} from '../../db/database.js';
import {titles} from '../../db/schema/catalog.js';
import type {TitleSummaryRow} from '../catalog/titleSummary.js';
import {findTitlesByName} from '../search/findTitlesByName.js';
import {createNameKey, type RowGroup} from './groupRows.js';
import {mapInBatches} from './mapInBatches.js';

const MAX_YEAR_DIFFERENCE = 1;
const MAX_CANDIDATE_COUNT = 6;

export interface GroupMatch {
  group: RowGroup;
  /** Undefined when the user must choose. */
  titleId: string | undefined;
  candidateIds: string[];
}

function getOnlyId(candidates: {id: string}[] = []): string | undefined {
  return candidates.length === 1 ? candidates[0]?.id : undefined;
}

async function matchByIds(
  database: Database,
  groups: RowGroup[],
): Promise<GroupMatch[]> {
  const knownTitles = await database
    .select({id: titles.id, imdbId: titles.imdbId})
    .from(titles)
    .where(
      or(
        equalsAny(titles.id, compact(groups.map(group => group.titleId))),
        and(
          equalsAny(titles.imdbId, compact(groups.map(group => group.imdbId))),
          isNull(titles.deletedAt),
        ),
      ),
    );
  const knownIds = new Set(knownTitles.map(title => title.id));
  const titlesByImdbId = new Map(
    Object.entries(groupBy(knownTitles, title => title.imdbId ?? title.id)),
  );
  return groups.map(group => {
    const {titleId = '', imdbId = ''} = group;
    return {
      group,
      titleId: knownIds.has(titleId)
        ? titleId
        : getOnlyId(titlesByImdbId.get(imdbId)),
      candidateIds: [],
    };
  });
}

function getYearDifference(group: RowGroup, title: TitleSummaryRow): number {
  return group.year && title.year
    ? Math.abs(group.year - title.year)
    : Infinity;
}

/** @param nameKeys The name and year of every group that has no id match. */
function selectOnlyNamesake(
  group: RowGroup,
  namesakes: TitleSummaryRow[],
  nameKeys: Set<string>,
): string | undefined {
  const [title, otherTitle] = namesakes.filter(
    namesake =>
      getYearDifference(group, namesake) <= MAX_YEAR_DIFFERENCE &&
      namesake.type === (group.type ?? namesake.type),
  );
  if (!title || otherTitle || group.hasNamesake) {
    return undefined;
  }
  const belongsToOtherGroup =
    title.year !== group.year &&
    nameKeys.has(createNameKey(group.name, title.year));
  return belongsToOtherGroup ? undefined : title.id;
}

async function matchByNames(
  database: Database,
  groups: RowGroup[],
): Promise<GroupMatch[]> {
  const nameKeys = new Set(
    await mapInBatches(groups, ({name, year}) => createNameKey(name, year)),
  );
  return mapInBatches(groups, group => {
    const namesakes = findTitlesByName(database, group.name);
    return {
      group,
      titleId: selectOnlyNamesake(group, namesakes, nameKeys),
      candidateIds: sortBy(namesakes, [
        title => getYearDifference(group, title),
      ])
        .slice(0, MAX_CANDIDATE_COUNT)
        .map(title => title.id),
    };
  });
}

/** A row's IMDb id matched no title, so a title that has an IMDb id is a different one. */
async function rejectImdbConflicts(
  database: Database,
  nameMatches: GroupMatch[],
): Promise<GroupMatch[]> {
  const titleIds = compact(
    nameMatches.map(({group, titleId}) => group.imdbId && titleId),
  );
  if (titleIds.length === 0) {
    return nameMatches;
  }
  const titlesWithoutImdbId = await database
    .select({id: titles.id})
    .from(titles)
    .where(and(equalsAny(titles.id, titleIds), isNull(titles.imdbId)));
  const allowedIds = new Set(titlesWithoutImdbId.map(title => title.id));
  return nameMatches.map(match =>
    match.group.imdbId && match.titleId && !allowedIds.has(match.titleId)
      ? {...match, titleId: undefined}
      : match,
  );
}

/** Matches by id, else by name and year. It never chooses between namesakes. */
export async function matchGroups(
  database: Database,
  groups: RowGroup[],
): Promise<GroupMatch[]> {
  const [idMatches, remainingMatches] = partition(
    await matchByIds(database, groups),
    match => match.titleId !== undefined,
  );
  const nameMatches = await matchByNames(
    database,
    remainingMatches.map(match => match.group),
  );
  return [...idMatches, ...(await rejectImdbConflicts(database, nameMatches))];
}
