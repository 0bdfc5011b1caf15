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
const THEME_CHANGE_FRAME_COUNT = 3;
const COLOR_RULES = { runOnly: ['color-contrast', 'link-in-text-block'] };
// `region` is slow, and its impact is below those that fail a test.
const ALL_RULES = { rules: { region: { enabled: false } } };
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
  rules: Axe.RunOptions,
): Promise<string[]> {
  if (await page.evaluate(() => !window.axe)) {
    await page.evaluate(AXE_SOURCE);
  }
  return page.evaluate(async rules => {
    const { violations } = await window.axe.run({
      resultTypes: ['violations'],
      ...rules,
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
      );
  }, rules);
}

function getColorScheme(page: Page): Promise<'light' | 'dark'> {
  return page.evaluate(() =>
    matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light',
  );
}

/** Resolves once React and the animated styles have applied the other theme. */
async function toggleColorScheme(page: Page): Promise<void> {
  const isDark = (await getColorScheme(page)) === 'dark';
  await page.emulateMedia({ colorScheme: isDark ? 'light' : 'dark' });
  await page.evaluate(async frameCount => {
    for (let index = 0; index < frameCount; index++) {
      await new Promise(requestAnimationFrame);
      await new Promise(resolve =>
        requestIdleCallback(resolve, { timeout: 1000 }),
      );
    }
  }, THEME_CHANGE_FRAME_COUNT);
}

/** Checks both themes, which differ only in colour, and leaves the page in the second to save a render. */
export async function expectNoAccessibilityViolations(
  page: Page,
  name: string,
): Promise<void> {
  async function checkRules(rules: Axe.RunOptions): Promise<void> {
    const label = `${name} in the ${await getColorScheme(page)} theme`;
    expect
      .soft(await listAccessibilityProblems(page, rules), label)
      .toEqual([]);
  }

  await waitForRendering(page);
  expect.soft(await listUnwrappedStrings(page), name).toEqual([]);
  await checkRules(COLOR_RULES);
  await toggleColorScheme(page);
  await checkRules(ALL_RULES);
}
