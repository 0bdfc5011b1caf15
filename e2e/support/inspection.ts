import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import type Axe from 'axe-core';
import { MAX_TEXT_SCALE } from '@/theme/metrics';

declare global {
  interface Window {
    axe: typeof Axe;
  }
}

const AXE_SOURCE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');
const RENDER_DELAY_MS = 300;
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];
const STANDARD_PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  textScale: 1,
};
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
  textScale: MAX_TEXT_SCALE,
};
const LARGE_PHONE = {
  viewport: { width: 430, height: 932 },
  insets: { top: 59, bottom: 34 },
  textScale: 1,
};

async function emulatePhone(
  page: Page,
  { viewport, insets, textScale }: typeof STANDARD_PHONE,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // An open sheet reads the insets only when the viewport changes, so they must be applied first.
  await waitForRendering(page);
  await page.setViewportSize(viewport);
  // A sheet whose height changes during its resize animation stops at the outdated position.
  await waitForRendering(page);
  await setTextScale(page, textScale);
}

export async function setTextScale(
  page: Page,
  textScale: number,
): Promise<void> {
  await page.evaluate(
    payload =>
      window.belfry?.store.dispatch({
        type: 'preferences/preferencesChanged',
        payload,
      }),
    { textScale },
  );
}

async function emulateColorScheme(
  page: Page,
  colorScheme: 'light' | 'dark',
): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await waitForRendering(page);
}

async function waitForRendering(page: Page): Promise<void> {
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.waitForTimeout(RENDER_DELAY_MS);
}

/** The preview displays a string that is outside a Text component, but a phone does not. */
function listUnwrappedStrings(page: Page): Promise<string[]> {
  return page.locator('#root div[class]:not([dir])').evaluateAll(views =>
    views
      .flatMap(view => [...view.childNodes])
      .filter(node => node.nodeType === Node.TEXT_NODE)
      .map(
        node => `"${node.textContent}" in "${node.parentElement?.textContent}"`,
      ),
  );
}

/** Saves the screen in both themes on three phones, the smallest at the largest text size. */
export async function saveScreenshots(page: Page, name: string): Promise<void> {
  const variants = [
    [SMALL_PHONE, { dark: 'small-dark', light: 'small' }],
    [LARGE_PHONE, { dark: 'large-dark', light: 'large' }],
    [STANDARD_PHONE, { dark: 'dark', light: 'light' }],
  ] as const;
  for (const [phone, suffixes] of variants) {
    await emulatePhone(page, phone);
    for (const colorScheme of ['dark', 'light'] as const) {
      await emulateColorScheme(page, colorScheme);
      await page.screenshot({
        path: `screenshots/${name}.${suffixes[colorScheme]}.png`,
      });
    }
  }
}

/** Loads axe once per page, because loading it takes longer than a check. */
async function listAccessibilityProblems(
  page: Page,
  runOnly: string[] | undefined,
): Promise<string[]> {
  if (await page.evaluate(() => !window.axe)) {
    await page.evaluate(AXE_SOURCE);
  }
  return page.evaluate(async runOnly => {
    const { violations } = await window.axe.run({
      resultTypes: ['violations'],
      runOnly,
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
      );
  }, runOnly);
}

export async function expectNoAccessibilityViolations(
  page: Page,
  name: string,
): Promise<void> {
  expect.soft(await listUnwrappedStrings(page), name).toEqual([]);
  for (const colorScheme of ['dark', 'light'] as const) {
    await emulateColorScheme(page, colorScheme);
    // The themes differ only in colour.
    const problems = await listAccessibilityProblems(
      page,
      colorScheme === 'dark' ? COLOR_RULES : undefined,
    );
    expect.soft(problems, `${name} in the ${colorScheme} theme`).toEqual([]);
  }
}
