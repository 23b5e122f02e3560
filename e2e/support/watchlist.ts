import type {Locator} from '@playwright/test';
import type {E2eServer} from '../../server/test/e2eServer.js';
import type {Device} from './Device.js';

const SWIPE_DISTANCE = 140;

export function getTitleRow(device: Device, name: string): Locator {
  return device.getButton(new RegExp(`^${name}, `));
}

export async function swipeRow(device: Device, name: string): Promise<void> {
  const {mouse} = device.page;
  const row = getTitleRow(device, name);
  await row.hover();
  const {x, y, width, height} = await row.evaluate(element =>
    element.getBoundingClientRect().toJSON(),
  );
  await mouse.down();
  await mouse.move(x + width / 2 - SWIPE_DISTANCE, y + height / 2, {steps: 8});
  await mouse.up();
}

/** Presses a control and waits until the server has stored the resulting write. */
export async function submitWrite(
  control: Locator,
  apiPath: string,
): Promise<void> {
  await Promise.all([
    control
      .page()
      .waitForResponse(
        response =>
          response.request().method() !== 'GET' &&
          response.url().includes(`/api${apiPath}`) &&
          response.ok(),
      ),
    control.click(),
  ]);
}

export async function addOpenTitle(device: Device): Promise<void> {
  await submitWrite(device.getButton('Quero assistir'), '/watchlist/sync');
}

export async function addTitle(device: Device, titleId: string): Promise<void> {
  await device.openApp(`title/${titleId}`);
  await addOpenTitle(device);
}

export async function enableAlerts(
  device: Device,
  name: string,
): Promise<void> {
  await device.openTab('Perfil');
  await device.pressButton('Ajustes');
  await submitWrite(device.page.getByRole('switch', {name}), '/account');
}

/** Runs the daily job, and returns the text of every notification displayed since the app's launch. */
export async function runDailyJob(
  server: E2eServer,
  {page}: Device,
): Promise<string[]> {
  await server.runJob('check-availability');
  return page.evaluate(async () => {
    const {pushGateway} = window.fakeAdapters;
    await pushGateway.registerToken();
    await pushGateway.fetchMessages();
    return pushGateway.displayedNotifications.map(
      ({body}: {body: string}) => body,
    );
  });
}
