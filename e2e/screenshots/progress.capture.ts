import {addRankingPoints} from '../../server/src/modules/rankings/addRankingPoints.js';
import {captureQueryStates} from './captureQueryStates.js';
import {DEMO_EMAIL, test} from './fixtures.js';

const LONG_NAME = 'Wanderléia Maria Menezes';

async function scrollDown({page}, distance) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}

const chooseOption = ({page}, name) => page.getByRole('radio', {name}).click();
const waitForEntries = ({page}) => page.getByRole('group').first().waitFor();

test('rankings', async ({device, server, translate, captureScreen}) => {
  await device.signIn(DEMO_EMAIL);
  await device.openApp('play/rankings');
  await waitForEntries(device);
  await captureScreen('rankings');

  await server.database.$client.query(`
    UPDATE ranking_entries SET user_id = NULL WHERE id % 4 = 0 AND points > 10000;
    UPDATE users SET display_name = '${LONG_NAME}' WHERE length(display_name) % 2 = 0`);
  await chooseOption(device, translate('rankings:period.global'));
  await device.getText(translate('rankings:allTime')).waitFor();
  await captureScreen('rankings-hard-data');
  await scrollDown(device, 900);
  await captureScreen('rankings-scrolled');
});

test('rankings of a new week', async ({
  device,
  server,
  translate,
  captureScreen,
}) => {
  server.clock.setTime('2027-01-18T09:00:00-03:00');
  await device.page.clock.setSystemTime(server.clock.getCurrentTime());
  await device.signIn(DEMO_EMAIL);
  await device.openApp('play/rankings');
  await device.getText(translate('rankings:empty.message')).waitFor();
  await captureScreen('rankings-empty');

  const {rows} = await server.database.$client.query(
    "SELECT id FROM users WHERE display_name IN ('dorameira', 'take2')",
  );
  const now = server.clock.getCurrentTime();
  for (const {id: userId} of rows) {
    await addRankingPoints(server.database, {userId, now}, 90);
  }
  await device.openApp('play/rankings');
  await waitForEntries(device);
  await captureScreen('rankings-tie-unranked');
});

test('trophy room', async ({device, translate, captureScreen}) => {
  const captureSheet = async (buttonName, name) => {
    await device.pressButton(buttonName);
    await device.getButton(translate('close')).waitFor();
    await captureScreen(name);
    await device.pressButton(translate('close'));
    await device.getButton(translate('close')).waitFor({state: 'hidden'});
  };
  await device.signIn(DEMO_EMAIL);
  await device.openApp('play/trophies');
  await device.getText(translate('trophies:nearlyEarned')).waitFor();
  await captureScreen('trophies');
  await captureSheet(/, \d+ \w+ \d+$/, 'trophy-locked');

  await device.page.getByRole('checkbox').nth(2).click();
  await device.getText(translate('trophies:nearlyEarned')).waitFor();
  await captureScreen('trophies-filtered');
  await device.page.getByRole('checkbox').nth(2).click();
  await scrollDown(device, 900);
  await captureScreen('trophies-scrolled');
  await captureSheet(/^\?\?\?/, 'trophy-secret');
  await captureSheet(
    new RegExp(translate('trophies:unlocked')),
    'trophy-unlocked',
  );
});

test('profile', async ({device, translate, captureScreen}) => {
  await device.signIn(DEMO_EMAIL);
  await device.openTab(translate('tabs.ProfileTab'));
  await device.getButton(/sessao\.dupla/).waitFor();
  await captureScreen('profile');
  await scrollDown(device, 2000);
  await captureScreen('profile-scrolled');

  await device.pressButton(/sessao\.dupla/);
  await device.page.getByRole('textbox').fill('a');
  await device.pressButton(translate('save'));
  await captureScreen('profile-name-invalid');
  await device.page.getByRole('textbox').fill(LONG_NAME);
  await device.pressButton(translate('save'));
  await captureScreen('profile-long-name');

  await device.openApp('profile/library/ratings');
  await device.getText(/sorveteria/).waitFor();
  await captureScreen('library-ratings');
  await chooseOption(device, translate('profile:library.list.watched'));
  await device
    .getButton(/, 2024$/)
    .first()
    .waitFor();
  await captureScreen('library-watched');
});

test('progress of a new account', async ({
  device,
  translate,
  captureScreen,
}) => {
  await device.signIn();
  await device.openTab(translate('tabs.ProfileTab'));
  await device.getButton(translate('profile:firstMatch')).waitFor();
  await captureScreen('profile-new');
  await device.pressButton(/^0 /);
  await device.getButton(translate('profile:library.findTitles')).waitFor();
  await captureScreen('library-empty');
  await device.openApp('profile/trophies');
  await device.page.getByRole('checkbox').first().waitFor();
  await captureScreen('trophies-new');
});

for (const screen of [
  {name: 'rankings', path: 'play/rankings', apiPath: '/rankings/weekly'},
  {name: 'trophies', path: 'play/trophies', apiPath: '/trophies'},
  {name: 'profile', path: 'profile', apiPath: '/profile'},
  {
    name: 'library',
    path: 'profile/library/ratings',
    apiPath: '/library/ratings',
  },
]) {
  test(`${screen.name} query states`, async ({
    device,
    translate,
    captureScreen,
  }) => {
    await device.signIn(DEMO_EMAIL);
    await captureQueryStates({device, translate, captureScreen}, screen);
  });
}
