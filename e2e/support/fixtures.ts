import {test as baseTest, expect} from '@playwright/test';
import {startE2eServer, type E2eServer} from '../../server/test/e2eServer.js';
import {createDevice, type Device} from './Device.js';
import {PREVIEW_OUTPUT_DIRECTORY} from './previewDirectory.js';

interface Fixtures {
  server: E2eServer;
  device: Device;
  secondDevice: Device;
}

export const test = baseTest.extend<Fixtures>({
  server: async ({}, provide) => {
    const server = await startE2eServer(
      process.env.E2E_TEMPLATE_DATABASE,
      PREVIEW_OUTPUT_DIRECTORY,
    );
    await provide(server);
    await server.close();
  },
  device: async ({server, page}, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await provide(await createDevice(page, server));
    // Open connections would keep the server from closing.
    await page.context().close();
    expect(uncaughtErrors).toEqual([]);
  },
  secondDevice: async ({server, browser}, provide) => {
    const page = await browser.newPage();
    await provide(await createDevice(page, server));
    await page.close();
  },
});

export {expect};
