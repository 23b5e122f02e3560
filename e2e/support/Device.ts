import {expect, type Locator, type Page} from '@playwright/test';
import {DEMO_CODE, DEMO_EMAIL} from '../../server/dev/demo/demoLogin.js';
import type {E2eServer} from '../../server/test/e2eServer.js';

const API_URL_PATTERN = '**/api/**';

/** One phone: a browser context with its own storage, running the preview. */
export class Device {
  constructor(
    readonly page: Page,
    private readonly server: E2eServer,
  ) {}

  /** Launches or restarts the app, at a deep link's path if one is given. */
  async openApp(path = ''): Promise<void> {
    await this.page.goto(`${this.server.url}/${path}`);
  }

  async signIn(email = 'ana@example.com'): Promise<void> {
    await this.openApp();
    await this.page.getByRole('textbox').fill(email);
    await this.page.keyboard.press('Enter');
    const codeInput = this.page.getByRole('textbox', {name: /6/});
    await codeInput.waitFor();
    await codeInput.fill(
      email === DEMO_EMAIL ? DEMO_CODE : this.server.mailer.getLastCode(),
    );
    await expect(this.page.getByRole('tablist')).toBeVisible();
    // The store persists with a throttle, and `openApp` reads what it has stored.
    await expect
      .poll(() => this.page.evaluate(() => Object.values(localStorage).join()))
      .toContain('signedIn');
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', {name, exact: true});
  }

  /** Ignores text on covered screens and inactive tabs. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).first().click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', {name}).click();
  }

  /** Airplane mode. Only the API becomes unreachable, so the app can still restart. */
  async setOnline(isOnline: boolean): Promise<void> {
    if (isOnline) {
      await this.page.unroute(API_URL_PATTERN);
    } else {
      await this.page.route(API_URL_PATTERN, route => route.abort());
    }
    await this.page.evaluate(isOffline => {
      sessionStorage.setItem('isOffline', String(isOffline));
      navigator.connection.dispatchEvent(new Event('change'));
    }, !isOnline);
  }
}

export async function createDevice(
  page: Page,
  server: E2eServer,
): Promise<Device> {
  await page.clock.install({time: server.clock.getCurrentTime()});
  await page.addInitScript(() => {
    Object.defineProperty(navigator, 'onLine', {
      get: () => sessionStorage.getItem('isOffline') !== 'true',
    });
  });
  return new Device(page, server);
}
