import {readdirSync, readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {AxeBuilder} from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {createInstance} from 'i18next';
import {DEMO_EMAIL} from '../../server/dev/demo/demoLogin.js';
import {test as baseTest, expect} from '../support/fixtures.js';

const OUTPUT_DIRECTORY = fileURLToPath(
  new URL('../../screenshots', import.meta.url),
);
const MESSAGES_DIRECTORY = fileURLToPath(
  new URL('../../src/i18n/messages', import.meta.url),
);
const SAFE_AREA_INSETS = {top: 47, bottom: 24};
const IMAGE_FADE_MS = 300;
const DEFAULT_BROWSER_FONT_SIZE = 16;

export interface CaptureOptions {
  /** The system text size, which the preview derives from the browser's default font size. */
  fontScale: number;
}

export interface CaptureFixtures {
  /** Returns the app's text in the project's language, for a key such as `auth:sendCode`. */
  translate: (key: string, values?: object) => string;
  /** Saves `screenshots/PROJECT/NAME.png`, and fails on a serious accessibility finding. */
  captureScreen: (name: string) => Promise<void>;
}

interface SharingFixtures {
  /** Shares the open sheet's image, and saves it as `screenshots/PROJECT/NAME.png`. */
  saveSharedImage: (name: string) => Promise<void>;
}

function readMessages(language: string): object {
  return Object.fromEntries(
    readdirSync(MESSAGES_DIRECTORY).map(fileName => [
      fileName.replace('.json', ''),
      JSON.parse(readFileSync(`${MESSAGES_DIRECTORY}/${fileName}`, 'utf8'))[
        language
      ],
    ]),
  );
}

async function waitForImages(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    [...document.images].every(image => {
      image.loading = 'eager';
      return image.complete;
    }),
  );
  await page.waitForTimeout(IMAGE_FADE_MS);
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  // A phone has no keyboard focus for a scroll view to take.
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .setLegacyMode()
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 300)}`),
    );
}

export const test = baseTest.extend<
  CaptureOptions & CaptureFixtures & SharingFixtures
>({
  fontScale: [1, {option: true}],
  device: async ({device, server, locale, fontScale}, provide) => {
    const devTools = await device.page.context().newCDPSession(device.page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS,
    });
    await devTools.send('Page.enable');
    await devTools.send('Page.setFontSizes', {
      fontSizes: {standard: DEFAULT_BROWSER_FONT_SIZE * fontScale},
    });
    await server.database.$client.query(
      "UPDATE users SET locale = $1, theme = 'system' WHERE email = $2",
      [locale.slice(0, 2), DEMO_EMAIL],
    );
    await provide(device);
  },
  translate: async ({locale}, provide) => {
    const language = locale.slice(0, 2);
    await provide(
      await createInstance().init({
        lng: language,
        defaultNS: 'common',
        resources: {[language]: readMessages(language)},
        interpolation: {escapeValue: false},
      }),
    );
  },
  captureScreen: async ({device: {page}}, provide, {project}) => {
    await provide(async name => {
      await waitForImages(page);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${project.name}/${name}.png`,
      });
      expect.soft(await findSeriousViolations(page), name).toEqual([]);
    });
  },
  saveSharedImage: async ({device, translate}, provide, {project}) => {
    await provide(async name => {
      const [download] = await Promise.all([
        device.page.waitForEvent('download'),
        device.pressButton(translate('title:share.action')),
      ]);
      await download.saveAs(`${OUTPUT_DIRECTORY}/${project.name}/${name}.png`);
    });
  },
});

export {DEMO_EMAIL};
