import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMe } from '@test/builders/account';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { getRequestBodies, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { InboxSettingsScreen } from './InboxSettingsScreen';

const PREFERENCES_URL = '/me/notification-preferences';

const findRepliesSwitch = () => screen.findByRole('switch', { name: /Replies/ });

beforeEach(() => {
  mockApi.onGet(PREFERENCES_URL).reply(200, {
    reply: true,
    directMessage: true,
    sighting: true,
    alertResolved: true,
    eventChange: true,
    circlePost: true,
    moderation: true,
  });
});

it('saves a switch', async () => {
  mockApi.onPatch(PREFERENCES_URL).reply(200);
  await renderScreen(InboxSettingsScreen, { viewer: buildMe() });

  fireEvent.press(await findRepliesSwitch());

  await waitFor(() =>
    expect(getRequestBodies('patch', PREFERENCES_URL)).toEqual([{ reply: false }]),
  );
});

it('moves the switch back and says so when saving fails', async () => {
  mockApi.onPatch(PREFERENCES_URL).networkError();
  const { adapters } = await renderScreen(InboxSettingsScreen, { viewer: buildMe() });

  fireEvent.press(await findRepliesSwitch());

  await waitFor(() => expect(adapters.toast.show).toHaveBeenCalled());
  await waitFor(async () => expect(await findRepliesSwitch()).toBeChecked());
});

it('has no switch for direct messages when the flag is off', async () => {
  await renderScreen(InboxSettingsScreen, {
    viewer: buildMe(),
    config: { directMessagesEnabled: false },
  });

  await waitFor(() => expect(screen.getAllByRole('switch')).toHaveLength(6));
});

it('says that there are no push notifications without a PushService', async () => {
  await renderScreen(InboxSettingsScreen, { viewer: buildMe() });

  expect(await screen.findByText(/doesn't send push notifications/)).toBeOnTheScreen();
});

it("offers the system's settings when push notifications are denied", async () => {
  const push = jest.mocked({ register: jest.fn(async () => null), onReceive: jest.fn() });
  await renderScreen(InboxSettingsScreen, {
    viewer: buildMe(),
    adapters: Object.assign(createFakeAdapters(), { push }),
  });

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
