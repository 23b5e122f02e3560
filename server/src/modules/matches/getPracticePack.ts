import {max} from 'drizzle-orm';
import {z} from 'zod';
import type {Queryable} from '../../db/database.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {practicePacks} from '../../db/schema/questions.js';
import type {RequestContext} from '../../http/defineRoute.js';
import type {Locale} from '../../i18n/locale.js';
import {listLevels} from '../progress/levels.js';
import {levelSchema} from '../progress/schemas.js';
import {getPracticeQuestions} from '../questions/getPracticeQuestions.js';
import {PRACTICE_XP} from './matchRules.js';
import {questionPromptSchema, toQuestionPrompt} from './questionPrompt.js';

const practiceQuestionSchema = z
  .object({
    ...questionPromptSchema.shape,
    id: z.string(),
    optionKeys: z
      .array(z.string())
      .describe('What an uploaded answer sends for each of `options`.'),
    correctIndex: z.int(),
    explanation: z.string(),
    titleId: z.string(),
    titleName: z.string(),
    posterPath: z.string().nullable(),
  })
  .meta({id: 'PracticeQuestion'});

export const practicePackSchema = z
  .object({
    version: z.int(),
    practiceXp: z.int(),
    levels: z.array(levelSchema),
    questions: z
      .array(practiceQuestionSchema)
      .describe(
        'Empty when the request names the current version or no pack is published: the device keeps its own.',
      ),
  })
  .meta({id: 'PracticePack'});

type PracticePack = z.infer<typeof practicePackSchema>;

export async function buildPracticePack(
  queryable: Queryable,
  locale: Locale,
): Promise<PracticePack> {
  const {version, questions} = await getPracticeQuestions(queryable, locale);
  return {
    version,
    practiceXp: PRACTICE_XP,
    levels: listLevels(locale),
    questions: questions.map(question => ({
      ...toQuestionPrompt(question),
      id: question.id,
      optionKeys: question.options.map(option => option.key),
      correctIndex: question.correctIndex,
      explanation: question.explanation,
      titleId: question.title.id,
      titleName: question.title.name,
      posterPath: question.title.posterPath,
    })),
  };
}

const getVersionQuery = memoizePerDatabase(database =>
  database
    .select({version: max(practicePacks.version)})
    .from(practicePacks)
    .prepare('get_practice_pack_version'),
);

const getPackCache = memoizePerDatabase(() => new Map<Locale, PracticePack>());

/** @param deviceVersion The version that the device already has in this locale. */
export async function getPracticePack(
  {database, locale}: RequestContext,
  deviceVersion?: number,
): Promise<PracticePack> {
  const [latest] = await getVersionQuery(database).execute();
  const cache = getPackCache(database);
  let pack = cache.get(locale);
  if (!pack || pack.version !== latest?.version) {
    pack = await buildPracticePack(database, locale);
    cache.set(locale, pack);
  }
  return pack.version === deviceVersion ? {...pack, questions: []} : pack;
}
