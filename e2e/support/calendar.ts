import { expect } from '@playwright/test';
import type { AppDriver } from './AppDriver';

/** Long-presses a block of the timeline and moves it, without releasing it. */
export async function holdAndMoveBlock(
  app: AppDriver,
  title: string,
  offsetX: number,
  offsetY: number,
): Promise<void> {
  const block = app.getButton(title);
  await block.hover();
  const { x, y, width, height } = (await block.boundingBox())!;
  await app.page.mouse.down();
  await expect(app.getText(/^\w{3},? \d+ \w{3}, \d\d:\d\d/)).toBeVisible();
  await app.page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, {
    steps: 10,
  });
}
