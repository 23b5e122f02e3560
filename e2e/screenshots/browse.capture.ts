import type {Database} from '../../server/src/db/database.js';
import {indexTitles} from '../../server/src/modules/search/indexTitles.js';
import {refreshSearchIndex} from '../../server/src/modules/search/memory-index/searchIndex.js';
import {
  insertCredit,
  insertPerson,
  insertTitle,
  setOffers,
} from '../../server/test/catalogFactories.js';
import type {Device} from '../support/Device.js';
import {captureQueryStates} from './captureQueryStates.js';
import {DEMO_EMAIL, test} from './fixtures.js';

const LONG_NAME =
  'A Incrível e Triste História da Projecionista que Atravessou o Sertão Atrás do Último Rolo';
const CREDIT_COUNT = 400;

async function waitForPosters(device: Device) {
  await device
    .getButton(/, \d{4}/)
    .first()
    .waitFor();
  await device.page.getByRole('progressbar').first().waitFor({state: 'hidden'});
}

async function scrollDown({page}: Device, distance: number) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, distance);
}

async function chooseOption({page}: Device, name: string) {
  await page.getByRole('radio', {name, exact: true}).click();
}

/** Returns a person whose credits have long names and no posters. */
async function insertProlificPerson(database: Database) {
  const personId = await insertPerson(database, {
    name: 'Maria Aparecida de Albuquerque Cavalcanti Nascimento',
    profilePath: '/backdrop-movie-598-0.jpg',
    birthday: '1921-09-30',
    deathday: '2019-11-02',
    birthplace: 'Vila Bela da Santíssima Trindade, Mato Grosso, Brasil',
  });
  const titleIds = await Promise.all(
    Array.from({length: CREDIT_COUNT}, async (_, index) => {
      const titleId = await insertTitle(database, {
        name: index % 3 === 0 ? LONG_NAME : `Projecionista ${index}`,
        year: 2019 - Math.floor(index / 6),
      });
      await insertCredit(database, {
        titleId,
        personId,
        role: 'cast',
        character: 'Dona Cida',
      });
      return titleId;
    }),
  );
  await setOffers(database, titleIds[0], ['cinemateca']);
  await indexTitles(database, titleIds.slice(0, 9));
  await refreshSearchIndex(database);
  return personId;
}

test.beforeEach(({device}) => device.signIn(DEMO_EMAIL));

test('search', async ({device, translate, captureScreen}) => {
  const field = device.page.getByRole('textbox');
  await device.openTab(translate('tabs.SearchTab'));
  for (const [query, year] of [
    ['central do brasil', 1998],
    ['cidade de deus', 2002],
  ]) {
    await field.fill(`${query}`);
    await device.pressButton(new RegExp(`, ${year}$`));
    await device.page.getByRole('heading').first().waitFor();
    await device.pressButton(translate('back'));
  }
  await field.clear();
  await waitForPosters(device);
  await captureScreen('search-idle');

  await field.fill('ma');
  await device.page
    .getByRole('heading', {name: translate('search:people')})
    .waitFor();
  await captureScreen('search-results');
  await field.fill('xyzzy');
  await device.getButton(translate('search:noResults.restart')).waitFor();
  await captureScreen('search-empty');

  await field.clear();
  await device.pressButton(translate('search:filters.name.streamingServiceId'));
  await captureScreen('search-service-sheet');
  await chooseOption(device, translate('search:filters.ownServices'));
  await device.pressButton(translate('search:filters.button', {count: 1}));
  await chooseOption(device, translate('search:filters.type.movie'));
  await captureScreen('search-filters-sheet');
  await device.pressButton(translate('search:filters.showResults'));
  await device.page.getByRole('dialog').waitFor({state: 'hidden'});
  await captureScreen('search-filtered');

  await device.setOnline(false);
  await device.openApp('search');
  await field.fill('c');
  await waitForPosters(device);
  await captureScreen('search-offline');
  await field.fill('matrix');
  await captureScreen('search-offline-empty');
});

test('indexes', async ({device, translate, captureScreen}) => {
  await device.openApp('search/indexes/genres');
  for (const indexName of [
    'genres',
    'decades',
    'countries',
    'dramas',
    'franchises',
  ]) {
    await chooseOption(device, translate(`browse:index.${indexName}`));
    await device
      .getButton(/, \d+ /)
      .first()
      .waitFor();
    await captureScreen(`indexes-${indexName}`);
  }
  await device.pressButton(/^Star Wars/);
  await waitForPosters(device);
  await captureScreen('title-list-franchise');

  await device.openApp('search/titles/Drama?genre=18');
  await waitForPosters(device);
  await captureScreen('title-list');
  await scrollDown(device, 900);
  await captureScreen('title-list-scrolled');
  await device.openApp('search/titles/Tuvalu?country=TV');
  await device.getText(translate('browse:empty')).waitFor();
  await captureScreen('title-list-empty');
});

test('service and person', async ({device, translate, captureScreen}) => {
  const field = device.page.getByRole('textbox');
  await device.openApp('service/netflix');
  await device.page.getByRole('switch').waitFor();
  await captureScreen('service');
  await scrollDown(device, 500);
  await captureScreen('service-scrolled');
  await device.pressButton(
    translate('browse:service.field.feminine', {name: 'Netflix'}),
  );
  await waitForPosters(device);
  await captureScreen('service-search');
  await field.fill('xyzzy');
  await device.getButton(translate('browse:service.showAll')).waitFor();
  await captureScreen('service-search-empty');

  await device.openApp('search');
  await field.fill('christopher nolan');
  await device.pressButton('Christopher Nolan');
  await waitForPosters(device);
  await captureScreen('person');
  await scrollDown(device, 420);
  await captureScreen('person-scrolled');
});

test('hard data', async ({device, server, translate, captureScreen}) => {
  // The sample artwork has no portraits, so a backdrop is served in a portrait's place.
  await device.page.route('**/h632/*', route =>
    route.continue({url: route.request().url().replace('h632', 'w780')}),
  );
  await device.openApp(`person/${await insertProlificPerson(server.database)}`);
  await device.getText(translate('person:filmography')).waitFor();
  await captureScreen('person-hard-data');
  await scrollDown(device, 15_000);
  await captureScreen('person-hard-data-scrolled');

  await device.openApp(
    `person/${await insertPerson(server.database, {name: 'Zé Trindade'})}`,
  );
  await device.getText(translate('browse:empty')).waitFor();
  await captureScreen('person-empty');

  await device.openApp('service/cinemateca');
  await waitForPosters(device);
  await captureScreen('service-hard-data');

  await device.openApp('search');
  await device.page.getByRole('textbox').fill('projecionista');
  await device.getButton(new RegExp(LONG_NAME)).first().waitFor();
  await captureScreen('search-hard-data');
  await device.pressButton(new RegExp(LONG_NAME));
  await device.page.getByRole('heading', {name: LONG_NAME}).waitFor();
  await device.pressButton(translate('back'));
  await device.pressButton(translate('clearSearch'));
  await captureScreen('search-idle-hard-data');
});

for (const queryScreen of [
  {name: 'search', path: 'search', apiPath: '/indexes'},
  {name: 'indexes', path: 'indexes/genres', apiPath: '/indexes'},
  {name: 'title-list', path: 'titles/Drama?genre=18', apiPath: '/search'},
  {
    name: 'service',
    path: 'service/hbo-max',
    apiPath: '/streaming-services/hbo-max',
  },
]) {
  test(`${queryScreen.name} query states`, ({
    device,
    translate,
    captureScreen,
  }) => captureQueryStates({device, translate, captureScreen}, queryScreen));
}

test('person query states', async ({
  device,
  server,
  translate,
  captureScreen,
}) => {
  const {
    rows: [{id}],
  } = await server.database.$client.query(
    "SELECT id FROM people WHERE name = 'Fernanda Montenegro'",
  );
  await captureQueryStates(
    {device, translate, captureScreen},
    {name: 'person', path: `person/${id}`, apiPath: `/people/${id}`},
  );
});
