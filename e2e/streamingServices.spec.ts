import {insertTitle, setOffers} from '../server/test/catalogFactories.js';
import {expect, test} from './support/fixtures.js';
import {
  addTitle,
  enableAlerts,
  getTitleRow,
  runDailyJob,
  submitWrite,
} from './support/watchlist.js';

async function selectGloboplay(device) {
  await device.openTab('Lista');
  await device.pressButton('Meus serviços');
  await submitWrite(
    device.page.getByRole('checkbox', {name: 'Globoplay'}),
    '/account',
  );
}

async function listTitle(device, {database}, name, serviceIds) {
  const titleId = await insertTitle(database, {name});
  await setOffers(database, titleId, serviceIds);
  await addTitle(device, titleId);
  return titleId;
}

test.beforeEach(async ({device}) => {
  await device.signIn();
  await selectGloboplay(device);
});

test('a chosen service is first and marked on Title and Watchlist', async ({
  device,
  server,
}) => {
  await listTitle(device, server, 'Maré Alta', ['netflix', 'globoplay']);

  await expect(device.getButton(/Globoplay|Netflix/).first()).toContainText(
    /Globoplay.*Você assina/,
  );
  await device.openTab('Lista');
  await expect(getTitleRow(device, 'Maré Alta')).toHaveAccessibleName(
    /Globoplay, Você assina, Netflix/,
  );
});

test('Search filters by the chosen services', async ({device, server}) => {
  const {rows} = await server.database.$client.query(`
    SELECT DISTINCT ON (is_own) is_own, name->>'pt' AS name FROM titles,
      LATERAL (SELECT EXISTS (
        SELECT FROM offers WHERE title_id = titles.id
          AND streaming_service_id = 'globoplay' AND offers.type = 'subscription'
      ) AS is_own) AS availability
    ORDER BY is_own, popularity DESC`);
  const [otherTitle, ownTitle] = rows;
  await device.openTab('Buscar');

  await device.pressButton('Streaming');
  await device.page.getByRole('radio', {name: /^Meus /}).click();

  await expect(getTitleRow(device, ownTitle.name)).toBeVisible();
  await device.page.getByRole('textbox').fill(otherTitle.name);
  await expect(
    device.getText('Tire um filtro para ver mais opções.'),
  ).toBeVisible();
});

test('alerts can be limited to the chosen services', async ({
  device,
  server,
}) => {
  await submitWrite(
    device.page.getByRole('switch', {name: 'Alertas só dos meus serviços'}),
    '/account',
  );
  await enableAlerts(device, 'Chegou ao streaming');
  const titleId = await listTitle(device, server, 'Maré Alta', []);

  await setOffers(server.database, titleId, ['netflix']);
  expect(await runDailyJob(server, device)).toEqual([]);

  await setOffers(server.database, titleId, ['netflix', 'globoplay']);
  expect(await runDailyJob(server, device)).toEqual([
    'Maré Alta chegou ao Globoplay.',
  ]);
});

test('the advisor ranks other services and flags an own service with nothing left', async ({
  device,
  server,
}) => {
  await listTitle(device, server, 'Maré Alta', ['netflix', 'mubi']);
  await listTitle(device, server, 'Vento Sul', ['mubi']);
  await device.openTab('Lista');

  await device.pressButton(/^A MUBI tem 2 da sua lista/i);

  await expect(device.getButton(/da sua lista/)).toHaveText([
    /MUBI.*Mais 2 títulos/i,
    /Netflix.*Mais 1 título/,
    /Globoplay.*Nada da sua lista/,
  ]);
});
