import {expect, it} from 'vitest';
import {insertQuestions} from '../../../test/questionFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';
import {questionReports} from '../../db/schema/questions.js';
import {ApiError} from '../../http/apiError.js';
import {reportQuestion} from './reportQuestion.js';

const {database, clock, signIn} = await setUpTestServer();

async function createReport(questionId) {
  const {userId} = await signIn();
  return {userId, questionId, reason: 'unclear', now: clock.getCurrentTime()};
}

it("keeps only a user's latest report of a question", async () => {
  const [questionId] = await insertQuestions(database, 1);
  const report = await createReport(questionId);
  await reportQuestion(database, report);

  await reportQuestion(database, {...report, reason: 'wrongAnswer'});

  expect(await database.select().from(questionReports)).toMatchObject([
    {questionId, reason: 'wrongAnswer'},
  ]);
});

it('refuses an unknown questionId', async () => {
  const report = await createReport('director:movie:1:1');

  await expect(reportQuestion(database, report)).rejects.toThrow(ApiError);
});
