import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getDirectionsUrl } from '@/components/ui';
import type { Business } from '@/services/businesses';
import { buildMe } from '@test/builders/account';
import { buildBusiness, CLOSED_HOURS } from '@test/builders/business';
import { buildPage } from '@test/builders/page';
import { buildPost } from '@test/builders/post';
import { mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { BusinessCardScreen } from './BusinessCardScreen';

const BUSINESS_URL = '/businesses/business-1';
const params = { businessId: 'business-1' };

async function renderCard(overrides: Partial<Business> = {}, { isGuest = false } = {}) {
  mockApi.onGet(BUSINESS_URL).reply(200, buildBusiness(overrides));
  const view = await renderScreen(BusinessCardScreen, {
    params,
    viewer: isGuest ? undefined : buildMe(),
  });
  await screen.findByText('Corner Bakery');
  await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
  return view;
}

const pressButton = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));

beforeEach(() => {
  mockApi.onGet(`${BUSINESS_URL}/posts`).reply(200, buildPage([]));
  jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(true);
});

it.each([
  ['Message on WhatsApp', { whatsapp: '+6281234567890' }, 'https://wa.me/6281234567890'],
  ['Call', { phone: '+390612345678' }, 'tel:+390612345678'],
  ['Directions', {}, getDirectionsUrl(buildBusiness())],
  ['bakery.example', { website: 'https://bakery.example/menu' }, 'https://bakery.example/menu'],
  ['TikTok', { tiktok: 'https://www.tiktok.com/@bakery' }, 'https://www.tiktok.com/@bakery'],
])('opens the link behind %s', async (name, overrides, expectedUrl) => {
  await renderCard(overrides);

  await pressButton(name);

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

it('omits the buttons that have no data', async () => {
  await renderCard();

  expect(
    screen.queryByRole('button', { name: /Message|Call|Instagram|today/i }),
  ).not.toBeOnTheScreen();
});

it('says so when a link cannot open', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No app handles tel:'));
  const { adapters } = await renderCard({ phone: '+390612345678' });

  await pressButton('Call');

  await waitFor(() =>
    expect(adapters.toast.show).toHaveBeenCalledWith({
      tone: 'error',
      title: "Couldn't open that link",
    }),
  );
});

it("expands today's hours into the week", async () => {
  await renderCard({
    hours: { ...CLOSED_HOURS, friday: [{ open: '00:00', close: '00:00' }] },
    openStatus: { isOpen: false, changesAt: '2099-01-01T23:00:00Z' },
  });

  await pressButton(/today/i);

  expect(screen.getAllByText('Closed')).toHaveLength(6);
  expect(screen.getByText('24 hours')).toBeOnTheScreen();
});

it("lists today's posts", async () => {
  const post = buildPost({ text: '2 for 1 on sourdough' });
  mockApi.onGet(`${BUSINESS_URL}/posts`).reply(200, buildPage([post]));

  await renderCard();

  expect(screen.getByText('2 for 1 on sourdough')).toBeOnTheScreen();
});

it('shows a heart before the server answers', async () => {
  let sendResponse!: (response: [number, Business]) => void;
  const response = new Promise<[number, Business]>((resolve) => (sendResponse = resolve));
  mockApi.onPost(`${BUSINESS_URL}/heart`).reply(() => response);
  await renderCard({ heartsCount: 4 });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Heart, 4 hearts' }));

  expect(await screen.findByRole('checkbox', { name: 'Heart, 5 hearts' })).toBeChecked();
  sendResponse([200, buildBusiness({ heartsCount: 6, hasHeart: true })]);
  await screen.findByRole('checkbox', { name: 'Heart, 6 hearts' });
});

it('takes a heart back when the request fails', async () => {
  mockApi.onPost(`${BUSINESS_URL}/heart`).networkError();
  const { adapters } = await renderCard({ heartsCount: 4 });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Heart, 4 hearts' }));

  await waitFor(() => expect(adapters.toast.show).toHaveBeenCalled());
  expect(await screen.findByRole('checkbox', { name: 'Heart, 4 hearts' })).not.toBeChecked();
});

it('sends a guest who taps the heart to Sign-in', async () => {
  const { navigation } = await renderCard({}, { isGuest: true });

  fireEvent.press(screen.getByRole('checkbox', { name: /Heart/ }));

  expect(navigation.getCurrentRoute()?.name).toBe('SignIn');
});

it('offers a report to a visitor', async () => {
  await renderCard();

  await pressButton('More options');
  await pressButton('Report this business');

  expect(await screen.findByText('Spam or a scam')).toBeOnTheScreen();
});

it('opens Compose as the business for its owner', async () => {
  const { navigation } = await renderCard({ isOwner: true });

  await pressButton('Post an offer');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Compose',
    params: { asBusiness: true },
  });
});

it('tells the owner that a moderator has hidden the business', async () => {
  await renderCard({ isOwner: true, isHidden: true });

  expect(screen.getByText(/A moderator has hidden this business/)).toBeOnTheScreen();
});

it('keeps the card while offline', async () => {
  await renderCard();

  act(() => onlineManager.setOnline(false));

  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  expect(screen.getByText('12 Market Street')).toBeOnTheScreen();
});

it('says that a missing business is no longer available', async () => {
  mockApi.onGet(BUSINESS_URL).reply(404, { code: 'not_found', message: 'Not found' });

  await renderScreen(BusinessCardScreen, { params });

  expect(await screen.findByText('This business is no longer available')).toBeOnTheScreen();
});
