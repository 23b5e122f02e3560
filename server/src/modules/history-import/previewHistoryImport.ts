import {compact, groupBy, keyBy, partition, uniq} from 'es-toolkit';
import type {RequestContext} from '../../http/defineRoute.js';
import {getTitleSummaries, type TitleSummary} from '../catalog/titleSummary.js';
import {AmbiguousFileError, describeAmbiguity} from './errors.js';
import {groupRows} from './groupRows.js';
import type {HistoryRow} from './historyRow.js';
import {mapInBatches} from './mapInBatches.js';
import {matchGroups, type GroupMatch} from './matchGroups.js';
import {mergeRows, type MergedRows} from './mergeRows.js';
import {readHistoryRows} from './parsing/readHistoryRows.js';
import {planImport} from './planImport.js';
import {
  warningTypeSchema,
  type HistoryAnalysis,
  type HistoryFile,
  type HistoryPreview,
  type HistoryWarning,
} from './schemas.js';

const SAMPLE_TITLE_COUNT = 5;

/** Several groups can match one title, as when both an IMDb and a Letterboxd file list it. */
function mergeMatchedGroups(
  matches: GroupMatch[],
): Promise<(MergedRows & {titleId: string})[]> {
  return mapInBatches(
    Object.entries(groupBy(matches, match => match.titleId ?? '')),
    ([titleId, titleMatches]) => ({
      titleId,
      ...mergeRows(titleMatches.flatMap(match => match.group.rows)),
    }),
  );
}

function listWarnings(mergedTitles: MergedRows[]): HistoryWarning[] {
  return warningTypeSchema.options
    .map(type => ({
      type,
      titleNames: mergedTitles
        .filter(({warnings}) => warnings.includes(type))
        .map(({name}) => name),
    }))
    .filter(({titleNames}) => titleNames.length > 0);
}

async function getSummariesById(
  {database, locale}: RequestContext,
  titleIds: string[],
): Promise<Record<string, TitleSummary>> {
  const summaries = await getTitleSummaries(database, uniq(titleIds), locale);
  return keyBy(summaries, summary => summary.id);
}

async function createPreview(
  context: RequestContext,
  rows: HistoryRow[],
): Promise<HistoryPreview> {
  const {database, userId} = context;
  const [episodeRows, titleRows] = partition(
    rows,
    row => row.type === 'episode',
  );
  const [namedRows, unnamedRows] = partition(titleRows, row => row.name !== '');
  const [matches, failedMatches] = partition(
    await matchGroups(database, await groupRows(namedRows)),
    match => match.titleId !== undefined,
  );
  const matched = await mergeMatchedGroups(matches);
  const unmatched = await mapInBatches(failedMatches, match => ({
    ...match,
    ...mergeRows(match.group.rows),
  }));
  const sampleIds = matched
    .slice(0, SAMPLE_TITLE_COUNT)
    .map(({titleId}) => titleId);
  const summariesById = await getSummariesById(context, [
    ...sampleIds,
    ...unmatched.flatMap(({candidateIds}) => candidateIds),
  ]);
  const listSummaries = (titleIds: string[]): TitleSummary[] =>
    compact(titleIds.map(titleId => summariesById[titleId]));
  return {
    status: 'ready',
    matchedCount: matched.length,
    sampleTitles: listSummaries(sampleIds),
    ...(await planImport(database, userId, matched)),
    unmatchedEntries: unmatched.map(
      ({name, group, activity, candidateIds}) => ({
        name,
        year: group.year ?? null,
        activity,
        candidates: listSummaries(candidateIds),
      }),
    ),
    skippedEpisodeCount: episodeRows.length,
    unnamedRowCount: unnamedRows.length,
    warnings: listWarnings([...matched, ...unmatched]),
  };
}

/** Reads and matches the files. It writes nothing. */
export async function previewHistoryImport(
  context: RequestContext,
  files: HistoryFile[],
): Promise<HistoryAnalysis> {
  try {
    const rows = await readHistoryRows(files, context.now);
    return await createPreview(context, rows);
  } catch (error) {
    if (!(error instanceof AmbiguousFileError)) {
      throw error;
    }
    return {
      status: 'ambiguous',
      fileIndex: files.indexOf(error.file),
      missingField: error.missingField,
      message: describeAmbiguity(error)[context.locale],
    };
  }
}
