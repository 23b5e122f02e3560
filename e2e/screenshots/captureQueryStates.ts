import type {Device} from '../support/Device.js';
import type {CaptureFixtures} from './fixtures.js';

interface QueryScreen {
  /** The prefix of the three file names. */
  name: string;
  /** The screen's deep link path. */
  path: string;
  /** The path of the request for its first view, such as `/titles/movie:603`. */
  apiPath: string;
}

/** Captures a signed-in screen's loading, error and outdated states. */
export async function captureQueryStates(
  {device, translate, captureScreen}: CaptureFixtures & {device: Device},
  {name, path, apiPath}: QueryScreen,
): Promise<void> {
  const {page} = device;
  const isScreenRequest = (url: URL) =>
    decodeURIComponent(url.pathname) === `/api${apiPath}`;
  const skeleton = page
    .getByRole('progressbar', {name: translate('loading')})
    .first();

  await page.route(isScreenRequest, () => {});
  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter(key => key.startsWith('query'))
      .forEach(key => localStorage.removeItem(key)),
  );
  await device.openApp(path);
  await skeleton.waitFor();
  await captureScreen(`${name}-loading`);

  await page.route(isScreenRequest, route => route.abort());
  await device.openApp(path);
  await device.getButton(translate('retry')).waitFor();
  await captureScreen(`${name}-error`);

  await page.route(isScreenRequest, route => route.continue());
  await Promise.all([
    page.waitForResponse(response => isScreenRequest(new URL(response.url()))),
    device.pressButton(translate('retry')),
  ]);
  await skeleton.waitFor({state: 'hidden'});
  await device.setOnline(false);
  await device.getText(translate('outdated')).waitFor();
  await captureScreen(`${name}-outdated`);
  await device.setOnline(true);
}
