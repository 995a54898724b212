import { fireEvent, screen } from '@testing-library/react-native';

import type { BillingService, BillingStatus } from '@/platform';
import { buildMe } from '@test/builders/account';
import { buildOwnBusiness, PRO_UNTIL } from '@test/builders/business';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { BusinessProScreen } from './BusinessProScreen';

const PAST_DATE = '2020-01-15T12:00:00Z';
const SUBSCRIBE = 'Subscribe for €9.99 a month';

function buildStatus(state: BillingStatus['state'], expiresAt: string | null = null) {
  return { state, expiresAt, priceLabel: '€9.99' };
}

function createBilling(status = buildStatus('none')) {
  return jest.mocked<BillingService>({
    getStatus: jest.fn(async () => status),
    purchase: jest.fn(),
    restore: jest.fn(async () => status),
  });
}

function mockProUntil(proUntil: string | null) {
  mockApi.onGet('/me/business').reply(200, buildOwnBusiness({ proUntil }));
}

function renderProScreen(billing?: BillingService) {
  const adapters = Object.assign(createFakeAdapters(), { billing });
  return renderScreen(BusinessProScreen, { viewer: buildMe(), adapters });
}

const pressButton = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name }));

beforeEach(() => mockProUntil(null));

it.each([
  ['active', PRO_UNTIL, /^Renews on .*2099/],
  ['cancelled', PRO_UNTIL, /^It won't renew. You keep Pro until .*2099/],
  ['expired', PAST_DATE, /^It ended on .*2020/],
] as const)('shows the date of a subscription that is %s', async (state, date, expectedText) => {
  mockProUntil(date);

  await renderProScreen(createBilling(buildStatus(state, date)));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows Pro as active once the server confirms a purchase', async () => {
  const billing = createBilling();
  billing.purchase.mockImplementation(async () => {
    mockProUntil(PRO_UNTIL);
    billing.getStatus.mockResolvedValue(buildStatus('active', PRO_UNTIL));
    return 'purchased';
  });
  await renderProScreen(billing);

  await pressButton(SUBSCRIBE);

  expect(await screen.findByText(/Your purchase went through/)).toBeOnTheScreen();
  expect(screen.getByText('Pro is active')).toBeOnTheScreen();
});

it.each([
  ['is cancelled', async () => 'cancelled' as const, /Purchase cancelled/],
  ['fails', async () => 'failed' as const, /didn't go through/],
  ['throws', () => Promise.reject(new Error('Store error')), /didn't go through/],
])('offers the purchase again when it %s', async (_name, purchase, expectedText) => {
  await renderProScreen({ ...createBilling(), purchase });

  await pressButton(SUBSCRIBE);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeEnabled();
});

it('offers Restore instead of a second purchase when only the store has Pro', async () => {
  await renderProScreen(createBilling(buildStatus('active', PRO_UNTIL)));

  expect(await screen.findByRole('button', { name: 'Restore purchase' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: SUBSCRIBE })).not.toBeOnTheScreen();
});

it('says so when there is nothing to restore', async () => {
  await renderProScreen(createBilling());

  await pressButton('Restore purchase');

  expect(await screen.findByText(/We found no active subscription/)).toBeOnTheScreen();
});

it('loads the price on Retry after the store failed', async () => {
  const billing = createBilling();
  billing.getStatus.mockRejectedValueOnce(new Error('Store error'));
  await renderProScreen(billing);

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: SUBSCRIBE })).toBeOnTheScreen();
});

it('says that Pro is not on sale without a billing adapter', async () => {
  await renderProScreen();

  expect(await screen.findByText(/Pro isn't on sale/)).toBeOnTheScreen();
});

it('shows Pro that an operator granted, without a billing adapter', async () => {
  mockProUntil(PRO_UNTIL);

  await renderProScreen();

  expect(await screen.findByText(/^You have Pro until .*2099/)).toBeOnTheScreen();
});

it('sends a member with no business to the editor', async () => {
  mockApi.onGet('/me/business').reply(200, { business: null });
  const { navigation } = await renderProScreen(createBilling());

  await pressButton('Activate business');

  expect(navigation.getCurrentRoute()?.name).toBe('BusinessEditor');
});
