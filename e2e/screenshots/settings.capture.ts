import {DEMO_EMAIL, test} from './fixtures.js';

test('settings', async ({device, translate, captureScreen}) => {
  const {page} = device;
  await device.signIn(DEMO_EMAIL);
  await device.openApp('profile/settings');
  await page.getByRole('switch').first().waitFor();
  await captureScreen('settings');

  await device.pressButton(new RegExp(translate('settings:language')));
  await page.getByRole('radio', {name: 'Español'}).click({trial: true});
  await captureScreen('settings-language');
  await device.pressButton(translate('close'));

  await device
    .getText(translate('settings:version', {version: ''}))
    .evaluate(element => element.scrollIntoView());
  await captureScreen('settings-end');

  await device.setOnline(false);
  await device.pressButton(translate('settings:deleteAccount.label'));
  await device.pressButton(translate('settings:deleteAccount.confirm'));
  await page.getByRole('alert').waitFor();
  await captureScreen('settings-delete-account-failed');
  await device.pressButton(translate('cancel'));

  await page.getByRole('switch').first().click();
  await device.pressButton(translate('settings:signOut.label'));
  await captureScreen('settings-sign-out-unsent');
});

test('settings with notifications denied', async ({
  device,
  translate,
  captureScreen,
}) => {
  const {page} = device;
  await device.signIn(
    'maria.aparecida.de.albuquerque.cavalcanti@exemplo.com.br',
  );
  await device.openApp('profile/settings');
  await page.getByRole('switch').first().waitFor();
  await page.evaluate('fakeAdapters.pushGateway.isPermissionGranted = false');
  await page.getByRole('switch').first().click();
  await page
    .getByRole('link', {name: translate('settings:permission.openSettings')})
    .evaluate(link => link.scrollIntoView({block: 'center'}));
  await captureScreen('settings-permission-denied');
});

test('guest settings and credits', async ({
  device,
  translate,
  captureScreen,
}) => {
  await device.openApp();
  await device.pressButton(translate('auth:continueAsGuest'));
  await device.openTab(translate('tabs.ProfileTab'));
  await device.pressButton(translate('auth:prompt.openSettings'));
  await captureScreen('settings-guest');

  await device.pressButton(translate('settings:credits.heading'));
  await captureScreen('credits');
  await device
    .getText(translate('settings:privacy.note'))
    .evaluate(element => element.scrollIntoView());
  await captureScreen('credits-end');
});
