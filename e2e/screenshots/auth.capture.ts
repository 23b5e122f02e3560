import {test} from './fixtures.js';

test('sign-in', async ({device, translate, captureScreen}) => {
  const {page} = device;
  await device.openApp();
  await device.getButton(translate('auth:sendCode')).waitFor();
  await captureScreen('sign-in');

  await page.getByRole('textbox').fill('ana@');
  await device.pressButton(translate('auth:sendCode'));
  await page.getByRole('alert').waitFor();
  await captureScreen('sign-in-invalid-email');

  await page.getByRole('textbox').fill('ana@example.com');
  await device.pressButton(translate('auth:sendCode'));
  await page.getByLabel(translate('auth:code.label')).fill('482');
  await captureScreen('sign-in-code');

  await page.getByLabel(translate('auth:code.label')).fill('482913');
  await page.getByRole('alert').waitFor();
  await page.clock.fastForward(31_000);
  await captureScreen('sign-in-wrong-code');
});

test('guest prompt', async ({device, translate, captureScreen}) => {
  await device.openApp();
  await device.pressButton(translate('auth:continueAsGuest'));
  await device.openTab(translate('tabs.WatchlistTab'));
  await captureScreen('guest-prompt');
});
