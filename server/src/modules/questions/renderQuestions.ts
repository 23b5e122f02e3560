import {eq, sql} from 'drizzle-orm';
import {compact} from 'es-toolkit';
import type {Queryable} from '../../db/database.js';
import {equalsAnyPlaceholder} from '../../db/equalsAnyPlaceholder.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {titles} from '../../db/schema/catalog.js';
import {questions, type QuestionRow} from '../../db/schema/questions.js';
import type {Locale} from '../../i18n/locale.js';
import {
  titleSummaryColumns,
  toTitleSummary,
  type TitleSummary,
} from '../catalog/titleSummary.js';
import {
  CATEGORY_LABELS,
  QUESTION_TEMPLATES,
  TITLE_ANSWER_TEMPLATES,
} from './questionTemplates.js';
import {isActiveQuestion} from './selection/questionFilters.js';
import {
  formatQuestion,
  type QuestionText,
  type ResolvedOption,
} from './wording/formatQuestion.js';

/** `id`, `title`, option keys and explanations reveal the answer: ranked matches withhold them until it is given. */
export interface RenderedQuestion
  extends
    QuestionText,
    Pick<
      QuestionRow,
      | 'id'
      | 'template'
      | 'kind'
      | 'difficulty'
      | 'correctIndex'
      | 'genreIds'
      | 'decade'
    > {
  category: string;
  /** The famous line, for questions of kind `quote`. */
  quote: string | null;
  title: TitleSummary;
  imageRevealsAnswer: boolean;
  countryCodes: string[];
  /** Retired by an editor or by the job. It still renders, for the matches that reference it. */
  isRetired: boolean;
}

const resolvedOptions = sql<ResolvedOption[]>`(
  SELECT json_agg(json_build_object(
    'option', option,
    'title', (
      SELECT json_build_object('name', source.name, 'year', source.year, 'type', source.type, 'isDrama', source.is_drama)
      FROM titles source WHERE source.id = option->>'titleId'
    ),
    'personName', (SELECT people.name FROM people WHERE people.id = (option->>'personId')::int)
  ) ORDER BY option_index)
  FROM jsonb_array_elements(${questions.options}) WITH ORDINALITY AS element(option, option_index)
)`;

const getQuestionsQuery = memoizePerDatabase(database =>
  database
    .select({
      id: questions.id,
      template: questions.template,
      kind: questions.kind,
      difficulty: questions.difficulty,
      correctIndex: questions.correctIndex,
      genreIds: questions.genreIds,
      decade: questions.decade,
      clue: questions.clue,
      options: resolvedOptions,
      isRetired: sql<boolean>`NOT ${isActiveQuestion}`,
      countryCodes: titles.countryCodes,
      title: titleSummaryColumns,
    })
    .from(questions)
    .innerJoin(titles, eq(titles.id, questions.titleId))
    .where(equalsAnyPlaceholder(questions.id, 'questionIds'))
    .prepare('render_questions'),
);

/** Returns questions in the order of `questionIds`, omitting unknown ids. */
export async function renderQuestions(
  queryable: Queryable,
  questionIds: string[],
  locale: Locale,
): Promise<RenderedQuestion[]> {
  const rows = await getQuestionsQuery(queryable).execute({questionIds});
  const rowsById = new Map(rows.map(row => [row.id, row]));

  return compact(questionIds.map(id => rowsById.get(id))).map(
    ({clue, options, title, ...question}) => ({
      ...question,
      ...formatQuestion({...question, clue}, options, locale),
      category:
        CATEGORY_LABELS[QUESTION_TEMPLATES[question.template].category][locale],
      quote: question.kind === 'quote' && clue ? clue[locale] : null,
      title: toTitleSummary(title, locale),
      imageRevealsAnswer: TITLE_ANSWER_TEMPLATES.includes(question.template),
    }),
  );
}
