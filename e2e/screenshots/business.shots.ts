import type { Page } from '@playwright/test';

import { getSubscriptionKey, type StoredSubscription } from '../../dev/fakes/billingStorage';
import {
  captureScreen,
  clickButton,
  createBusiness,
  createUser,
  enterSplitHours,
  expect,
  fillBusinessBasics,
  goOffline,
  grantPro,
  signInTestLogin,
  test,
  type TestUser,
} from '../support';
import { getMessageField } from '../support/compose';

const DAY_MS = 24 * 3_600_000;
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

async function captureText(page: Page, text: string | RegExp, name: string, small = false) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `business-${name}`, { small });
}

async function seedSubscription(page: Page, user: TestUser, subscription: StoredSubscription) {
  await page.evaluate(([key, value]) => localStorage.setItem(key, value), [
    getSubscriptionKey(user.id),
    JSON.stringify(subscription),
  ] as const);
  await page.reload();
}

test('business card', async ({ openApp }) => {
  const owner = await signInTestLogin('Sofia');
  const { business } = (await owner.api.get('/me/business')).data;
  const page = await openApp({
    user: await signInTestLogin('Maya'),
    path: `/businesses/${business.id}`,
  });
  await expect(page.getByText(/2 for 1 on sourdough/)).toBeVisible();
  await captureScreen(page, 'town-business', { small: true });

  await clickButton(page, /^(Today|Closed today)/);
  await page.getByText('Posted today').scrollIntoViewIfNeeded();
  await captureText(page, /Times are local/, 'card-hours', true);

  await clickButton(page, 'More options');
  await captureText(page, 'Report this business', 'card-menu');
});

test('business card states', async ({ openApp, position }) => {
  const user = await createUser();
  const { id } = await createBusiness(user, position, {
    name: 'Schneider & Daughters Bicycle Repair and Second-Hand Parts',
  });
  const page = await openApp({ user, path: `/businesses/${UNKNOWN_ID}` });
  await captureText(page, 'This business is no longer available', 'card-gone');

  await page.route(`**/api/v1/businesses/${id}`, () => undefined);
  await page.goto(`/businesses/${id}`);
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureScreen(page, 'business-card-loading');
  await captureText(page, "Couldn't load this", 'card-error');

  await page.unrouteAll();
  await clickButton(page, 'Retry');
  await captureText(page, /Nothing posted yet/, 'card-owner', true);

  await goOffline(page);
  await captureText(page, /^Offline/, 'card-offline');
});

test('business card of a hidden business', async ({ openApp, page, position }) => {
  const user = await createUser();
  const business = await createBusiness(user, position);
  await page.route(`**/api/v1/businesses/${business.id}`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { ...business, isHidden: true } }),
  );
  await openApp({ user, path: `/businesses/${business.id}` });
  await captureText(page, /A moderator has hidden/, 'card-hidden');
});

test('business editor', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/settings' });
  await clickButton(page, /Activate business/);
  await captureText(page, 'Germany', 'editor-empty', true);

  await clickButton(page, /Germany/);
  await page.getByLabel('Search for a country or city').fill('indo');
  await captureText(page, 'Indonesia', 'editor-region');
  await clickButton(page, /Jakarta/);

  await fillBusinessBasics(page);
  await enterSplitHours(page);
  await captureText(page, 'Copy to', 'editor-hours', true);
  await clickButton(page, 'Done');
  await captureText(page, 'Opening hours', 'editor-filled');

  await page.getByLabel('WhatsApp').fill('123');
  await page.getByLabel('Website').fill('our bakery');
  await clickButton(page, 'Activate for free');
  await captureText(page, /Check this number/, 'editor-errors');

  await clickButton(page, 'Back');
  await captureText(page, 'Discard your changes?', 'editor-discard');
});

test('business editor with Pro', async ({ openApp }) => {
  const page = await openApp({ user: await signInTestLogin('Sofia'), path: '/settings/business' });
  await captureText(page, 'Move the pin', 'editor-existing');

  await page.getByText(/Not shown on your card/).scrollIntoViewIfNeeded();
  await goOffline(page);
  await captureText(page, /You're offline/, 'editor-offline');
});

test('business screens for a guest', async ({ openApp }) => {
  const page = await openApp({ path: '/settings/business' });
  await captureText(page, 'Put your business on the map', 'guest');
});

test('business Pro before activation', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/settings/pro' });
  await captureText(page, 'Activate your business first', 'pro-no-business');
});

test('business Pro purchase', async ({ openApp, position }) => {
  const user = await createUser();
  await createBusiness(user, position);
  const page = await openApp({ user, path: '/settings/business' });
  await clickButton(page, /locked/);
  await captureText(page, 'Upgrade to Pro', 'pro-prompt');
  await clickButton(page, 'Upgrade to Pro');
  await captureText(page, /Subscribe for/, 'pro-offer', true);

  await clickButton(page, /Subscribe for/);
  await clickButton(page, 'Cancel');
  await captureText(page, /Purchase cancelled/, 'pro-purchase-cancelled');

  await page.route('**/dev/billing/subscription', (route) => route.abort());
  await clickButton(page, /Subscribe for/);
  await clickButton(page, 'Confirm purchase');
  await captureText(page, /didn't go through/, 'pro-purchase-failed');

  await page.unrouteAll();
  await clickButton(page, /Subscribe for/);
  await clickButton(page, 'Confirm purchase');
  await captureText(page, /went through/, 'pro-active');
});

test('business Pro subscription states', async ({ openApp, position }) => {
  const user = await createUser();
  await createBusiness(user, position);
  await grantPro(user, new Date(Date.now() - DAY_MS));
  const page = await openApp({ user, path: '/settings/pro' });
  await captureText(page, 'Pro has expired', 'pro-expired');

  const expiresAt = new Date(Date.now() + 10 * DAY_MS).toISOString();
  await seedSubscription(page, user, { expiresAt, isCancelled: true });
  await captureText(page, 'You already subscribe', 'pro-restore');

  await clickButton(page, 'Restore purchase');
  await captureText(page, 'Pro is cancelled', 'pro-cancelled');
});

test('business Pro not on sale', async ({ openApp, position }) => {
  const user = await createUser();
  await createBusiness(user, position);
  const page = await openApp({ user, path: '/settings/pro', hasBilling: false });
  await captureText(page, /isn't on sale/, 'pro-not-on-sale');
});

test('business Ideas', async ({ openApp, position }) => {
  const user = await createUser();
  const { id } = await createBusiness(user, position);
  await grantPro(user);
  const page = await openApp({ user, path: `/businesses/${id}` });
  await clickButton(page, 'Post an offer');
  await getMessageField(page).fill('2 for 1 on sourdough until 6 pm');

  await page.route('**/api/v1/ideas', () => undefined);
  await clickButton(page, /^Ideas/);
  await captureText(page, 'Writing three ideas…', 'ideas-loading');
  await captureText(page, /took too long/, 'ideas-error');

  await page.unrouteAll();
  await clickButton(page, 'Retry');
  await captureText(page, 'Try three more', 'ideas', true);
});
