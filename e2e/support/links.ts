import type { Page } from '@playwright/test';

/** Delivers `url` as the phone's system would. */
export async function openUrl(page: Page, url: string): Promise<void> {
  await page.evaluate(
    detail => dispatchEvent(new CustomEvent('openurl', { detail })),
    url,
  );
}
