import {scrollToHeading} from '../support/scrollToHeading.js';
import {swipeRow} from '../support/watchlist.js';
import {captureQueryStates} from './captureQueryStates.js';
import {DEMO_EMAIL, test} from './fixtures.js';

const LONG_NAME =
  'Dr. Fantástico ou Como Aprendi a Parar de Me Preocupar e Amar a Bomba';

const isWatchlistRequest = url => url.pathname === '/api/watchlist';
const waitForText = (device, text) => device.getText(text).first().waitFor();

test.beforeEach(({device}) => device.signIn(DEMO_EMAIL));

test('watchlist', async ({device, translate, captureScreen}) => {
  await device.openTab(translate('tabs.WatchlistTab'));
  await waitForText(device, translate('watchlist:section.available'));
  await device.getButton(/^(A )?HBO Max /).waitFor();
  await captureScreen('watchlist');

  await swipeRow(device, 'Inter\\w+');
  await captureScreen('watchlist-swiped');
  await device.pressButton(translate('watchlist:remove'));
  await captureScreen('watchlist-undo');

  await device.pressButton(translate('watchlist:sort.heading'));
  await device.page.getByRole('radio').last().hover();
  await captureScreen('watchlist-sort');
  await device.page.getByRole('radio').last().click();
  await device.page.getByRole('dialog').waitFor({state: 'hidden'});

  await device.setOnline(false);
  await scrollToHeading(device.page, translate('watchlist:section.waiting'));
  await captureScreen('watchlist-offline-scrolled');
});

test('watchlist with long names and many services', async ({
  device,
  server,
  translate,
  captureScreen,
}) => {
  await server.database.$client.query(`
    UPDATE titles SET poster_path = NULL, name = jsonb_build_object('pt', '${LONG_NAME}', 'en', '${LONG_NAME}', 'es', '${LONG_NAME}')
      WHERE id = 'series:94796';
    UPDATE watchlist_items SET providers_flatrate = ARRAY(SELECT id FROM streaming_services), revision = revision + 100000
      WHERE title_id = 'series:94796'`);
  await device.openApp('watchlist');
  await waitForText(device, LONG_NAME);
  await captureScreen('watchlist-hard-data');
});

test('watchlist without the server', async ({
  device,
  translate,
  captureScreen,
}) => {
  const {page} = device;
  await device.openTab(translate('tabs.WatchlistTab'));
  await page.waitForFunction(() =>
    localStorage.getItem('state/watchlist/0')?.includes('timeMs'),
  );
  await page.route(isWatchlistRequest, route => route.abort());
  await device.openApp('watchlist');
  await waitForText(device, translate('watchlist:syncFailed'));
  await captureScreen('watchlist-sync-failed');

  await page.evaluate(() => localStorage.removeItem('state/watchlist'));
  await device.openApp('watchlist');
  await waitForText(device, translate('loadFailed'));
  await captureScreen('watchlist-error');

  await page.route(isWatchlistRequest, () => {});
  await device.pressButton(translate('retry'));
  await page.getByRole('progressbar').waitFor();
  await captureScreen('watchlist-loading');
});

test('empty watchlist', async ({device, server, translate, captureScreen}) => {
  await server.database.$client.query(
    'UPDATE watchlist_items SET deleted = true, revision = revision + 100000',
  );
  await device.openApp('watchlist/subscription-advisor');
  await waitForText(device, translate('streamingServices:advisor.empty'));
  await captureScreen('advisor-empty');

  await device.pressButton(translate('back'));
  await waitForText(device, translate('watchlist:empty.message'));
  await device.setOnline(false);
  await captureScreen('watchlist-empty-offline');
});

test('my services', async ({device, translate, captureScreen}) => {
  const path = 'watchlist/my-services';
  await device.openApp(path);
  await waitForText(device, translate('streamingServices:question'));
  await captureScreen('my-services');

  await device.page.getByRole('textbox').fill('locadora');
  await captureScreen('my-services-no-results');

  await captureQueryStates(
    {device, translate, captureScreen},
    {name: 'my-services', path, apiPath: '/streaming-services'},
  );
});

test('subscription advisor', async ({device, translate, captureScreen}) => {
  const path = 'watchlist/subscription-advisor';
  await device.openApp(path);
  await waitForText(device, translate('streamingServices:advisor.suggestions'));
  await captureScreen('advisor');

  await scrollToHeading(
    device.page,
    translate('streamingServices:advisor.ownServices'),
  );
  await captureScreen('advisor-scrolled');

  await captureQueryStates(
    {device, translate, captureScreen},
    {name: 'advisor', path, apiPath: '/subscription-advice'},
  );
});
