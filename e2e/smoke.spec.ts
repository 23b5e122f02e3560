import {setOffers} from '../server/test/catalogFactories.js';
import {expect, test} from './support/fixtures.js';
import {findServedCorrectIndex, playMatch} from './support/quiz.js';
import {
  addOpenTitle,
  enableAlerts,
  getTitleRow,
  runDailyJob,
} from './support/watchlist.js';

const TITLE_ID = 'movie:598';
const NAME = 'Cidade de Deus';

test('a new user lists a title, is told when it arrives and finishes the daily quiz', async ({
  device,
  server,
}) => {
  await setOffers(server.database, TITLE_ID, []);
  await device.signIn();

  await test.step('find a title and add it', async () => {
    await device.openTab('Buscar');
    await device.page.getByRole('textbox').fill('cidade de deus');
    await device.pressButton(`${NAME}, 2002`);
    await addOpenTitle(device);
  });

  await test.step('receive one alert when it reaches a service', async () => {
    await enableAlerts(device, 'Chegou ao streaming');
    await setOffers(server.database, TITLE_ID, ['netflix']);
    expect(await runDailyJob(server, device)).toEqual([
      `${NAME} chegou à Netflix.`,
    ]);
    await device.openTab('Lista');
    await expect(getTitleRow(device, NAME)).toContainText(
      'Chegou hoje à Netflix',
    );
  });

  await test.step('finish the daily quiz', async () => {
    await device.openTab('Jogar');
    await device.pressButton('Jogar');
    await playMatch(device, () => findServedCorrectIndex(server));
    await expect(device.page.getByLabel('100 pontos').first()).toBeVisible();
  });
});
