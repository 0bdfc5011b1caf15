import { setTimeout } from 'node:timers/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import { CREDENTIALS_KEY } from '../../dev/platform/credentialStore';
import type { Services } from '@/app/services';
import { DOUBLE_TAP, TOAST_TIMEOUT_MS } from '@/theme/metrics';
import type { Account } from './ServerDriver';

declare global {
  interface Window {
    belfry: Services;
  }
}

const SWIPE_DISTANCE = 140;

/** Operates the app in one browser page. Its locators ignore the screens that are covered by another. */
export class AppDriver {
  readonly page: Page;
  private nextTapAt = 0;

  constructor(page: Page) {
    this.page = page;
  }

  /** Opens the deep link `path`, signed in as `account`. */
  async signIn(account: Account, path = '/'): Promise<void> {
    await this.page.goto('/api/dev/clock');
    await this.page.evaluate(
      ([key, value]) => localStorage.setItem(key, value),
      [
        CREDENTIALS_KEY,
        JSON.stringify({ userId: account.user.id, token: account.token }),
      ] as const,
    );
    await this.page.goto(path);
  }

  /** Matches a whole label, or a row by its title. */
  getButton(label: string | RegExp): Locator {
    return this.page.getByRole('button', { name: toLabelPattern(label) });
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  /** After a tap that queued a write, waits until the app would no longer read this one as a double tap. */
  async tapElement(element: Locator): Promise<void> {
    await setTimeout(Math.max(0, this.nextTapAt - Date.now()));
    await element.click();
    // The page has no store while a tap loads another document.
    const queueLength = await this.page
      .evaluate(() => window.belfry.store.getState().cache.mutations.length)
      .catch(() => 0);
    this.nextTapAt = queueLength > 0 ? Date.now() + DOUBLE_TAP.timeoutMs : 0;
  }

  /** Presses the topmost match, which is in a sheet if one is open. */
  async pressButton(label: string | RegExp): Promise<void> {
    await this.tapElement(this.getButton(label).last());
  }

  async selectTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async chooseOption(
    label: string | RegExp,
    role: 'radio' | 'checkbox' | 'switch' = 'radio',
  ): Promise<void> {
    await this.tapElement(
      this.page.getByRole(role, { name: toLabelPattern(label) }),
    );
  }

  /** Sets a `DateTimeField` to `YYYY-MM-DD` or `HH:mm`. */
  async pickDateOrTime(label: string, value: string): Promise<void> {
    await this.pressButton(label);
    const picker = this.page.getByRole('dialog', { name: label, exact: true });
    await picker.locator('input').fill(value);
    await picker.getByRole('button', { name: 'Done' }).click();
    await expect(picker).toBeHidden();
  }

  async dragElement(
    element: Locator,
    offsetX: number,
    offsetY: number,
  ): Promise<void> {
    await element.hover();
    const box = (await element.boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(
      box.x + box.width / 2 + offsetX,
      box.y + box.height / 2 + offsetY,
      { steps: 10 },
    );
    await this.page.mouse.up();
  }

  swipeRow(title: string, direction: 'left' | 'right'): Promise<void> {
    return this.dragElement(
      this.getButton(title),
      direction === 'left' ? -SWIPE_DISTANCE : SWIPE_DISTANCE,
      0,
    );
  }

  /** Skips the page's later timers of `TOAST_TIMEOUT_MS`, so that Undo outlasts slow steps before it. */
  async disableToastTimeout(): Promise<void> {
    await this.page.evaluate(toastTimeoutMs => {
      window.setTimeout = new Proxy(window.setTimeout, {
        apply: (target, _this, parameters) =>
          parameters[1] === toastTimeoutMs
            ? 0
            : Reflect.apply(target, window, parameters),
      });
    }, TOAST_TIMEOUT_MS);
  }

  /** Waits for the first sync, and until the server has every write that it did not reject, and the device report. */
  async waitForSync(): Promise<void> {
    await this.page.waitForFunction(() => {
      const cache = window.belfry?.store.getState().cache;
      return (
        cache?.hasSynced &&
        cache.mutations.every(mutation => mutation.status === 'rejected')
      );
    });
    await this.page.evaluate(() =>
      window.belfry.notificationSync.flushUpdates(),
    );
  }

  async goOffline(): Promise<void> {
    await this.waitForSync();
    // A phone has the app's own files without a network.
    await this.page.route(
      url => !url.pathname.startsWith('/api/'),
      async route => route.fulfill({ response: await route.fetch() }),
    );
    await this.page.context().setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.page.context().setOffline(false);
  }

  async restartApp(): Promise<void> {
    await this.page.evaluate(() => window.belfry.accountSync.syncNow());
    await this.page.reload();
  }
}

function toLabelPattern(label: string | RegExp): RegExp {
  return typeof label === 'string'
    ? new RegExp(`^${label.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}($|[,.] )`)
    : label;
}
