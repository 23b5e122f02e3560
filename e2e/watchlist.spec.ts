import {insertTitle, setOffers} from '../server/test/catalogFactories.js';
import {expect, test} from './support/fixtures.js';
import {
  addTitle,
  enableAlerts,
  getTitleRow,
  runDailyJob,
  submitWrite,
  swipeRow,
} from './support/watchlist.js';

const NAME = 'O Farol de Areia';
const EMPTY_MESSAGE = 'Marque títulos para saber quando eles chegarem';

const getSection = ({page}, name) =>
  page.getByRole('heading', {name}).locator('..');

async function listWaitingTitle(device, {database}, releaseDateBR = null) {
  const titleId = await insertTitle(database, {name: NAME, releaseDateBR});
  await addTitle(device, titleId);
  await device.openTab('Lista');
  await expect(getSection(device, 'Aguardando streaming')).toContainText(
    '1 título',
  );
  return titleId;
}

test.beforeEach(({device}) => device.signIn());

test('check 1: a new account has two empty sections and the empty-state text', async ({
  device,
}) => {
  await device.openTab('Lista');

  await expect(device.getText(EMPTY_MESSAGE)).toBeVisible();
  await expect(getSection(device, 'Disponível agora')).toContainText(
    '0 títulos',
  );
  await expect(getSection(device, 'Aguardando streaming')).toContainText(
    '0 títulos',
  );
});

test('check 2: a title that gains a service becomes available with one notification', async ({
  device,
  server,
}) => {
  const expectedAlerts = [`${NAME} chegou à Netflix.`];
  const titleId = await listWaitingTitle(device, server);
  await enableAlerts(device, 'Chegou ao streaming');
  await device.openTab('Lista');

  await setOffers(server.database, titleId, ['netflix']);

  expect(await runDailyJob(server, device)).toEqual(expectedAlerts);
  await expect(getSection(device, 'Disponível agora')).toContainText(
    '1 título',
  );
  await expect(getTitleRow(device, NAME)).toContainText(
    'Chegou hoje à Netflix',
  );
  expect(await runDailyJob(server, device)).toEqual(expectedAlerts);
});

test('check 3: with the toggle off, the state changes and no push is sent', async ({
  device,
  server,
}) => {
  const titleId = await listWaitingTitle(device, server);

  await setOffers(server.database, titleId, ['netflix']);

  expect(await runDailyJob(server, device)).toEqual([]);
  await device.openApp('watchlist');
  await expect(getSection(device, 'Disponível agora')).toContainText(
    '1 título',
  );
});

test('check 4: a release alerts seven days before and on its day', async ({
  device,
  server,
}) => {
  const advanceAlert = `${NAME} estreia em 20 de janeiro.`;
  await listWaitingTitle(device, server, '2027-01-20');
  await expect(getTitleRow(device, NAME)).toContainText('Estreia em 7 dias');
  await enableAlerts(device, 'Estreias');
  const runJobOnDate = date => {
    server.clock.setTime(`${date}T13:00:00-03:00`);
    return runDailyJob(server, device);
  };

  expect(await runJobOnDate('2027-01-13')).toEqual([advanceAlert]);
  expect(await runJobOnDate('2027-01-19')).toEqual([advanceAlert]);
  expect(await runJobOnDate('2027-01-20')).toHaveLength(2);
  expect(await runJobOnDate('2027-01-21')).toEqual([
    advanceAlert,
    `${NAME} estreou em 20 de janeiro.`,
  ]);
});

test('check 9: a 5-star rating moves the average to 4.3, and deleting it restores 4.0', async ({
  device,
  server: {database},
}) => {
  const titleId = await insertTitle(database, {name: NAME});
  await database.$client.query(
    'INSERT INTO title_rating_aggregates (title_id, count, sum) VALUES ($1, 2, 8)',
    [titleId],
  );
  const readAggregate = async () =>
    (
      await database.$client.query(
        'SELECT count, sum FROM title_rating_aggregates WHERE title_id = $1',
        [titleId],
      )
    ).rows[0];
  await device.openApp(`title/${titleId}`);

  await device.pressButton('Avaliar');
  await device.page.getByRole('radio', {name: '5 estrelas'}).click();
  await submitWrite(device.getButton('Salvar'), '/ratings');
  await expect(device.getText(/^4,3$/)).toBeVisible();
  expect(await readAggregate()).toEqual({count: 3, sum: 13});

  await device.pressButton('Editar avaliação');
  await device.pressButton('Excluir avaliação');
  await submitWrite(device.getButton('Excluir'), '/ratings');
  await expect(device.getText(/^4,0$/)).toBeVisible();
  expect(await readAggregate()).toEqual({count: 2, sum: 8});
});

test('check 11: a title removed offline is gone on a second device after reconnecting', async ({
  device,
  secondDevice,
  server,
}) => {
  await listWaitingTitle(device, server);
  await secondDevice.signIn();
  await secondDevice.openTab('Lista');
  await expect(getTitleRow(secondDevice, NAME)).toBeVisible();

  await device.setOnline(false);
  await swipeRow(device, NAME);
  await device.pressButton('Remover');
  await expect(device.getText(EMPTY_MESSAGE)).toBeVisible();
  await Promise.all([
    device.page.waitForResponse('**/watchlist/sync'),
    device.setOnline(true),
  ]);

  await secondDevice.openApp('watchlist');
  await expect(secondDevice.getText(EMPTY_MESSAGE)).toBeVisible();
});
