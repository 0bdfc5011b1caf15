import { expect } from '@playwright/test';
import type { AppDriver } from './AppDriver';

/** Attaches a screenshot of the open expense editor as its receipt. */
export async function attachReceipt(app: AppDriver): Promise<void> {
  await expect(app.getButton('Add receipt')).toBeVisible();
  const buffer = await app.page.screenshot();
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Add receipt');
  await app.pressButton('Choose from photos');
  await (
    await fileChooser
  ).setFiles({ name: 'receipt.png', mimeType: 'image/png', buffer });
  await expect(app.getButton('Open photo 1')).toBeVisible();
}
