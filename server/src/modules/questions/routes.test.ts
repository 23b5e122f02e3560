import {expect, it} from 'vitest';
import {insertTitle} from '../../../test/catalogFactories.js';
import {insertQuestions} from '../../../test/questionFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';
import {interactions} from '../../db/schema/library.js';

const {database, signIn} = await setUpTestServer();

it('lists genres and decades with their counts capped at 200', async () => {
  const {api} = await signIn();
  await insertQuestions(database, 230, {titleId: await insertTitle(database)});
  await insertQuestions(database, 3, {genreIds: [28], decade: 2010});

  const {body} = await api.get('/quiz-scopes');

  expect(body).toMatchObject({
    genres: [
      {genreId: 28, name: 'Ação', questionCount: 3},
      {genreId: 18, name: 'Drama', questionCount: 200},
    ],
    decades: [
      {decade: 2010, questionCount: 3},
      {decade: 1990, questionCount: 200},
    ],
  });
});

it("counts only the user's own watched titles in the watched scope", async () => {
  const user = await signIn();
  for (const [{userId}, watched] of [
    [user, true],
    [user, false],
    [await signIn(), true],
  ]) {
    const titleId = await insertTitle(database);
    await insertQuestions(database, 6, {titleId});
    await database.insert(interactions).values({userId, titleId, watched});
  }

  const {body} = await user.api.get('/quiz-scopes');

  expect(body.watchedQuestionCount).toBe(6);
});
