import { createHash } from 'node:crypto';

import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import type { GeoPoint } from '@/core/geo';

import {
  DEMO_TOWN_CENTER,
  PREVIEW_STORAGE_KEYS,
  type PreviewDevice,
} from '../../dev/browser/previewDevice';
import { E2E_API_PORT } from '../../dev/scripts/environment';
import type { TestUser } from './users';

interface OpenAppOptions extends Partial<PreviewDevice> {
  /** Omit for a guest. */
  user?: TestUser;
  path?: string;
}

interface Fixtures {
  /** The device's position: the demo town for screenshots, otherwise unique to the test. */
  position: GeoPoint;
  /** Opens the app in `page`, with location permission granted unless overridden. */
  openApp(options?: OpenAppOptions): Promise<Page>;
  /** Opens the app on another device, and returns its page. */
  openSecondApp(options?: OpenAppOptions): Promise<Page>;
  /** Console warnings, errors and 5xx responses. The test fails if any remain when it ends. */
  browserErrors: string[];
}

// Chromium logs these for refused and offline requests, and for software rendering.
const BROWSER_NOISE =
  /Failed to load resource|WebSocket (connection|is closed)|GL Driver|GPU stall|WebGL|useNativeDriver/;

function recordErrors(context: BrowserContext, errors: string[]) {
  context.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !BROWSER_NOISE.test(message.text())) errors.push(message.text());
  });
  context.on('weberror', (webError) =>
    errors.push(webError.error().stack ?? String(webError.error())),
  );
  context.on('response', (response) => {
    if (response.status() === 500) errors.push(`500 from ${response.url()}`);
  });
}

/** Spreads tests over the southern hemisphere, far from each other and from the demo town. */
function derivePosition(seed: string): GeoPoint {
  const digest = createHash('sha256').update(seed).digest();
  return {
    lat: -(digest.readUInt16BE(0) % 5000) / 100,
    lng: (digest.readUInt16BE(2) % 34000) / 100 - 170,
  };
}

async function loadApp(page: Page, { user, path = '/', ...device }: OpenAppOptions) {
  const entries = {
    [PREVIEW_STORAGE_KEYS.device]: {
      apiPort: String(E2E_API_PORT),
      locationPermission: 'granted',
      ...device,
    },
    ...(user && { [PREVIEW_STORAGE_KEYS.session]: user.credentials }),
  };
  await page.addInitScript((initialEntries) => {
    // NetInfo prefers this API, which does not report Playwright's offline mode.
    Reflect.deleteProperty(Navigator.prototype, 'connection');
    // A reload keeps what the app has stored since.
    if (!location.origin.startsWith('http') || localStorage.length > 0) return;
    for (const [key, value] of Object.entries(initialEntries)) {
      localStorage.setItem(key, JSON.stringify(value));
    }
  }, entries);
  await page.goto(path);
  return page;
}

export const test = base.extend<Fixtures>({
  position: async ({ browserName }, use, { project, testId, repeatEachIndex }) => {
    const seed = `${browserName}-${testId}-${repeatEachIndex}`;
    await use(project.name === 'screenshots' ? DEMO_TOWN_CENTER : derivePosition(seed));
  },

  browserErrors: async ({ context }, use) => {
    const errors: string[] = [];
    recordErrors(context, errors);
    await use(errors);
    expect(errors).toEqual([]);
  },

  openApp: async ({ page, position, browserErrors: _browserErrors }, use) => {
    await use((options) => loadApp(page, { position, ...options }));
  },

  openSecondApp: async ({ browser, position, browserErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext();
      contexts.push(context);
      recordErrors(context, browserErrors);
      return loadApp(await context.newPage(), { position, ...options });
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
