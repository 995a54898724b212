import { mkdirSync, writeFileSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'screenshots';
const SMALL_PHONE = { width: 320, height: 568 };
const MAX_SETTLE_ATTEMPTS = 6;
const SETTLE_INTERVAL_MS = 350;

// Keyboard focus and element nesting are rules of the DOM, which a phone does not have.
const BROWSER_ONLY_RULES = [
  'scrollable-region-focusable',
  'aria-hidden-focus',
  'nested-interactive',
];

/** A change of theme or size redraws a map a moment later, so each frame waits for idle maps. */
async function captureFrame(page: Page) {
  await expect(page.locator('[data-testid=map-surface][aria-busy=true]:visible')).toHaveCount(0);
  return page.screenshot();
}

/** Writes the first frame that repeats. A spinner never settles, so the attempts are bounded. */
async function writeSettledFrame(page: Page, fileName: string) {
  let frame = await captureFrame(page);
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt++) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const previousFrame = frame;
    frame = await captureFrame(page);
    if (frame.equals(previousFrame)) break;
  }
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}.png`, frame);
}

async function checkAccessibility(page: Page, fileName: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
  expect.soft(findings, `axe violations in ${fileName}`).toEqual([]);
}

/** Writes `name`-light.png and `name`-dark.png, and with `small`, `name`-small.png at 320×568. */
export async function captureScreen(page: Page, name: string, { small = false } = {}) {
  // Both images come before the slow axe runs, which a transient state might not outlast.
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await writeSettledFrame(page, `${name}-${colorScheme}`);
  }
  await checkAccessibility(page, `${name}-dark`);
  await page.emulateMedia({ colorScheme: 'light' });
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  await checkAccessibility(page, `${name}-light`);
  if (small) {
    const viewport = page.viewportSize()!;
    await page.setViewportSize(SMALL_PHONE);
    await writeSettledFrame(page, `${name}-small`);
    await page.setViewportSize(viewport);
  }
}
