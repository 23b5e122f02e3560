import {insertTitle} from '../server/test/catalogFactories.js';
import type {E2eServer} from '../server/test/e2eServer.js';
import {insertQuestions} from '../server/test/questionFactories.js';
import {addXp} from '../server/src/modules/progress/addXp.js';
import {creditStreakDate} from '../server/src/modules/progress/creditStreakDate.js';
import {addRankingPoints} from '../server/src/modules/rankings/addRankingPoints.js';
import type {Device} from './support/Device.js';
import {expect, test} from './support/fixtures.js';
import {
  answerQuestion,
  findPracticeCorrectIndex,
  findServedCorrectIndex,
  getOptions,
  playMatch,
} from './support/quiz.js';

const EMAIL = 'ana@example.com';

async function signIn(device: Device, {database}: E2eServer): Promise<string> {
  await device.signIn(EMAIL);
  const {rows} = await database.$client.query(
    'SELECT id FROM users WHERE email = $1',
    [EMAIL],
  );
  return rows[0].id;
}

async function listUserRows(
  {database}: E2eServer,
  table: 'matches' | 'progress' | 'ranking_entries',
) {
  const {rows} = await database.$client.query(
    `SELECT * FROM ${table} WHERE user_id = (SELECT id FROM users WHERE email = $1) ORDER BY 1`,
    [EMAIL],
  );
  return rows;
}

const getFigure = ({page}: Device, name: string) =>
  page.getByRole('img', {name, exact: true});

test('check 5: an unanswered competitive question is scored wrong and the match advances', async ({
  device,
  server,
}) => {
  await device.signIn(EMAIL);
  await device.openTab('Jogar');
  await device.pressButton(/^Competitivo/);
  await expect(device.page.getByRole('timer')).toBeVisible();

  server.clock.advanceTime(30_000);
  await device.page.clock.fastForward(30_000);

  await expect(device.getText('Pergunta 2 de 10')).toBeVisible();
  expect(await listUserRows(server, 'matches')).toMatchObject([
    {score: 0, answers: [{index: null, isCorrect: false}]},
  ]);
});

test('check 6: the finished daily quiz shows its result and starts no match', async ({
  device,
  server,
}) => {
  await device.signIn(EMAIL);
  await device.openTab('Jogar');
  await device.pressButton('Jogar');
  await playMatch(device, () => findServedCorrectIndex(server));
  await device.pressButton('Voltar');

  await device.pressButton('Resultado');

  await expect(getFigure(device, '100 pontos')).toBeVisible();
  expect(await listUserRows(server, 'matches')).toHaveLength(1);
});

test('check 7: offline practice extends the streak and leaves the ranking unchanged', async ({
  device,
  server,
}) => {
  const userId = await signIn(device, server);
  for (const date of ['2027-01-10', '2027-01-11', '2027-01-12']) {
    await creditStreakDate(server.database, userId, date);
  }
  await addRankingPoints(
    server.database,
    {userId, now: server.clock.getCurrentTime()},
    120,
  );
  const expectedEntries = await listUserRows(server, 'ranking_entries');
  await device.openApp('play');
  await expect(getFigure(device, 'Sequência de 3 dias em risco')).toBeVisible();
  await device.setOnline(false);
  await device.pressButton(/^Treino/);
  await playMatch(device, () => findPracticeCorrectIndex(device));
  await device.pressButton('Voltar');

  await device.setOnline(true);

  await expect
    .poll(() => listUserRows(server, 'progress'))
    .toMatchObject([{streak_days: 4}]);
  await expect(getFigure(device, 'Sequência de 4 dias')).toBeVisible();
  expect(await listUserRows(server, 'ranking_entries')).toEqual(
    expectedEntries,
  );
});

test('check 8: the builder stops at the 12 questions of a title, and 3 disable its quiz', async ({
  device,
  server: {database},
}) => {
  const playableTitleId = await insertTitle(database, {id: 'movie:9000001'});
  const blockedTitleId = await insertTitle(database, {id: 'movie:9000002'});
  await insertQuestions(database, 12, {titleId: playableTitleId});
  await insertQuestions(database, 3, {titleId: blockedTitleId});
  await device.signIn(EMAIL);
  const quizButton = device.getButton(/^Quiz sobre este título/);

  await device.openApp(`title/${playableTitleId}`);
  await quizButton.click();
  await expect(device.page.getByRole('slider')).toHaveAttribute(
    'aria-valuemax',
    '12',
  );

  await device.openApp(`title/${blockedTitleId}`);
  await expect(quizButton).toBeDisabled();
});

test('check 10: one correct practice answer at 49 XP reaches level 2', async ({
  device,
  server,
}) => {
  const userId = await signIn(device, server);
  await addXp(server.database, userId, 49);
  await device.page.waitForFunction(() =>
    localStorage.getItem('practicePack/pt/version'),
  );
  await device.openApp('play/practice');
  await answerQuestion(device, await findPracticeCorrectIndex(device));

  await device.pressButton('Sair da partida');
  await device.pressButton('Encerrar');

  await expect
    .poll(() => listUserRows(server, 'progress'))
    .toMatchObject([{xp: 51}]);
  await expect(
    getFigure(device, 'Subiu de nível: Nível 2, Pipoqueiro'),
  ).toBeVisible();
});

test('a guest practices with no request, and the match uploads at sign-in', async ({
  device,
  server,
}) => {
  const requestUrls: string[] = [];
  device.page.on('request', request => requestUrls.push(request.url()));
  await device.openApp();
  await device.pressButton('Continuar como visitante');
  await device.pressButton(/^Treino/);
  await playMatch(device);
  await device.pressButton(/^Entre para guardar seu progresso/);
  await device.page.waitForFunction(() =>
    localStorage.getItem('state/session/0')?.includes('signedOut'),
  );
  expect(requestUrls.filter(url => url.includes('/api/'))).toEqual([]);

  await device.signIn(EMAIL);

  await expect
    .poll(() => listUserRows(server, 'matches'))
    .toMatchObject([{offline: true, status: 'finished'}]);
});

test('an unfinished match continues on a second device', async ({
  device,
  secondDevice,
}) => {
  await device.signIn(EMAIL);
  await device.openTab('Jogar');
  await device.pressButton(/^Competitivo/);
  await answerQuestion(device);
  await secondDevice.signIn(EMAIL);
  await secondDevice.openTab('Jogar');

  await secondDevice.pressButton('Continuar partida, Competitivo • 1 de 10');

  await expect(secondDevice.getText('Pergunta 2 de 10')).toBeVisible();
  await expect(getOptions(secondDevice)).toHaveCount(4);
});
