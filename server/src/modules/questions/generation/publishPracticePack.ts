import {and, desc, eq, inArray, sql} from 'drizzle-orm';
import type {Queryable} from '../../../db/database.js';
import {practicePacks, questions} from '../../../db/schema/questions.js';
import {addDays, toBrazilDate} from '../../../time/brazilDate.js';
import {buildPoolQuery, isActiveFact} from '../selection/questionFilters.js';

const PACK_SIZE = 500;
const PACK_LIFETIME_DAYS = 7;
/** Ranked play excludes the pack, so the pack takes at most one in this many questions. */
const BANK_SHARE_DIVISOR = 3;
/** A pack below this share of its possible size is replaced early, as during the first import. */
const MIN_FILL_RATIO = 0.8;

/** Takes questions in turn from each pair of decade and main genre, the most voted titles first. */
async function selectPackQuestionIds(
  queryable: Queryable,
  version: number,
): Promise<string[]> {
  const {rows} = await queryable.execute<{id: string}>(sql`
    WITH candidates AS (
      SELECT id, decade, genre_ids[1] AS genre_id, weighted_vote_count,
        row_number() OVER (PARTITION BY title_id ORDER BY md5(id || ${version})) AS title_rank,
        count(*) OVER (PARTITION BY title_id) / ${BANK_SHARE_DIVISOR} AS title_quota
      FROM questions
      WHERE title_id = ANY(ARRAY(${buildPoolQuery('unscoped')})) AND ${isActiveFact}
    )
    SELECT id FROM candidates
    ORDER BY title_rank > title_quota,
      row_number() OVER (PARTITION BY decade, genre_id ORDER BY title_rank, weighted_vote_count DESC, id),
      weighted_vote_count DESC, id
    LIMIT least(${PACK_SIZE}, (SELECT count(*) FROM candidates) / ${BANK_SHARE_DIVISOR})
  `);
  return rows.map(({id}) => id);
}

/** Publishes a new version unless the latest one is recent and nearly full. */
export async function publishPracticePack(
  queryable: Queryable,
  now: Date,
): Promise<void> {
  const isInPack = eq(questions.isInPracticePack, true);
  const [latestPack] = await queryable
    .select()
    .from(practicePacks)
    .orderBy(desc(practicePacks.version))
    .limit(1);
  const version = (latestPack?.version ?? 0) + 1;
  const questionIds = await selectPackQuestionIds(queryable, version);
  const activeCount = await queryable.$count(
    questions,
    and(isInPack, isActiveFact),
  );
  const isRecent =
    latestPack &&
    toBrazilDate(now) <
      addDays(toBrazilDate(latestPack.publishedAt), PACK_LIFETIME_DAYS);
  if (
    questionIds.length === 0 ||
    (isRecent && activeCount >= questionIds.length * MIN_FILL_RATIO)
  ) {
    return;
  }
  await queryable.transaction(async transaction => {
    await transaction.insert(practicePacks).values({version, publishedAt: now});
    await transaction
      .update(questions)
      .set({isInPracticePack: false})
      .where(isInPack);
    await transaction
      .update(questions)
      .set({isInPracticePack: true})
      .where(inArray(questions.id, questionIds));
  });
}
