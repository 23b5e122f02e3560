import {defineConfig} from '@playwright/test';
import baseConfig from '../playwright.config.js';
import type {CaptureOptions} from './fixtures.js';

const SMALL_PHONE = {width: 320, height: 640};
const TABLET = {width: 820, height: 1180};

export default defineConfig<CaptureOptions>(baseConfig, {
  testMatch: '*.capture.ts',
  use: {deviceScaleFactor: 1.5},
  projects: [
    {name: 'dark'},
    {name: 'light', use: {colorScheme: 'light'}},
    {name: 'small-es', use: {viewport: SMALL_PHONE, locale: 'es-MX'}},
    {
      name: 'tablet-en',
      use: {
        viewport: TABLET,
        locale: 'en-US',
        colorScheme: 'light',
        deviceScaleFactor: 1,
      },
    },
    {name: 'large-text', use: {fontScale: 2}},
  ],
});
