import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildMe } from '@test/builders/account';
import { buildOwnBusiness, PRO_UNTIL } from '@test/builders/business';
import { buildThread } from '@test/builders/chat';
import { buildPage } from '@test/builders/page';
import {
  buildAlertPost,
  buildEventPost,
  buildPhoto,
  buildPost,
  getTimeInHours,
} from '@test/builders/post';
import { getRequestBodies, getRequests, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { PostDetailScreen } from './PostDetailScreen';

const NOT_FOUND = { code: 'not_found', message: 'Not found.' };

async function renderDetail(
  post,
  { ownBusiness = { business: null }, sightings = [], ...options } = {},
) {
  mockApi.onGet('/posts/post-1').reply(200, post);
  mockApi.onGet('/posts/post-1/sightings').reply(200, buildPage(sightings));
  mockApi.onGet('/threads/post-1/messages').reply(200, buildPage());
  mockApi.onGet('/me/business').reply(200, ownBusiness);
  mockApi.onPost(/\/photos\/.+\/view/).reply(204);
  const result = await renderScreen(PostDetailScreen, {
    viewer: buildMe(),
    params: { postId: 'post-1' },
    ...options,
  });
  await screen.findByText(post.text);
  return result;
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('a balloon', () => {
  it('shows its author and the time left', async () => {
    await renderDetail(buildPost());

    expect(screen.getByText('Lena')).toBeOnTheScreen();
    expect(screen.getByText('21 h left')).toBeOnTheScreen();
  });

  it('shows "Anonymous" without an author', async () => {
    await renderDetail(buildPost({ anonymous: true, author: null }));

    expect(screen.getByText('Anonymous')).toBeOnTheScreen();
  });

  it('shows "Edited" after an edit', async () => {
    await renderDetail(buildPost({ editedAt: getTimeInHours(-1) }));

    expect(screen.getByText('3 h ago · Edited')).toBeOnTheScreen();
  });

  it('takes no reply once its time has passed, whatever status was cached', async () => {
    await renderDetail(buildPost({ status: 'active', expiresAt: getTimeInHours(-1) }));

    expect(screen.getByText('This has expired and left the map.')).toBeOnTheScreen();
    expect(screen.queryByText('Write a reply')).not.toBeOnTheScreen();
  });

  it('records a view of the cover only', async () => {
    const photos = [buildPhoto({ id: 'first' }), buildPhoto({ id: 'second' })];
    await renderDetail(buildPost({ photos, coverPhotoId: 'second' }));

    await waitFor(() => expect(getRequests('post', '/photos/second/view')).toHaveLength(1));
    expect(
      screen.getByRole('button', { name: 'Open photo 2 of 2, not seen yet' }),
    ).toBeOnTheScreen();
  });

  it('opens the Map tab at its display point', async () => {
    const post = buildPost({ photos: [buildPhoto()], displayLat: 40.4, displayLng: -3.7 });
    const { navigation } = await renderDetail(post);

    await pressButton('See where this is');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Tabs',
      params: { screen: 'Map', params: { focusPoint: { lat: 40.4, lng: -3.7 } } },
    });
  });

  it('opens a direct thread with its named author', async () => {
    const { navigation } = await renderDetail(buildPost());
    mockApi.onPost('/threads', { userId: 'user-lena' }).reply(201, buildThread());

    await pressButton('Write to Lena privately');

    await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Conversation'));
  });

  it('stays on screen under the Offline notice', async () => {
    await renderDetail(buildPost());

    act(() => onlineManager.setOnline(false));

    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  });

  it('is "No longer available" after a 404', async () => {
    mockApi.onGet('/posts/post-1').reply(404, NOT_FOUND);
    await renderScreen(PostDetailScreen, { params: { postId: 'post-1' } });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  it('offers Retry after a timeout', async () => {
    mockApi.onGet('/posts/post-1').timeout();
    await renderScreen(PostDetailScreen, { params: { postId: 'post-1' } });

    expect(await screen.findByText(/That took too long/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('the heart', () => {
  it('counts before the server answers', async () => {
    await renderDetail(buildPost({ heartsCount: 2 }));
    mockApi.onPost('/posts/post-1/heart').reply(() => new Promise(() => {}));

    fireEvent.press(screen.getByRole('checkbox', { name: 'Heart, 2 so far' }));

    expect(await screen.findByRole('checkbox', { name: 'Heart, 3 so far' })).toBeChecked();
  });

  it('rolls back and says why when the request fails', async () => {
    const { adapters } = await renderDetail(buildPost({ heartsCount: 2 }));
    mockApi.onPost('/posts/post-1/heart').networkError();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Heart, 2 so far' }));

    await waitFor(() =>
      expect(adapters.toast.show).toHaveBeenCalledWith(expect.objectContaining({ tone: 'error' })),
    );
    expect(await screen.findByRole('checkbox', { name: 'Heart, 2 so far' })).not.toBeChecked();
  });

  it('sends a guest to Sign-in', async () => {
    const { navigation } = await renderDetail(buildPost(), { viewer: undefined });

    fireEvent.press(screen.getByRole('checkbox', { name: /^Heart/ }));

    expect(navigation.getCurrentRoute()?.name).toBe('SignIn');
  });
});

describe('an alert', () => {
  it('moves a changed vote from one count to the other', async () => {
    await renderDetail(buildAlertPost({}, { seenCount: 1, viewerVote: 'seen' }));
    mockApi.onPost('/posts/post-1/vote').reply(() => new Promise(() => {}));

    fireEvent.press(screen.getByRole('checkbox', { name: "It's gone · 0" }));

    expect(await screen.findByRole('checkbox', { name: "It's gone · 1" })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'I saw it · 0' })).not.toBeChecked();
  });

  it('takes no vote once resolved', async () => {
    await renderDetail(buildAlertPost({ status: 'resolved' }));

    expect(screen.getByRole('checkbox', { name: /^I saw it/ })).toBeDisabled();
  });

  it('lets its owner remove a false sighting', async () => {
    const sightings = [{ id: 'sighting-1', lat: 48.2, lng: 11.3, createdAt: getTimeInHours(-1) }];
    await renderDetail(buildAlertPost({ alertType: 'lost_pet', isOwner: true }), { sightings });
    mockApi.onDelete('/posts/post-1/sightings/sighting-1').reply(204);
    await pressButton(/1 sighting/);
    mockApi.onGet('/posts/post-1/sightings').reply(200, buildPage());

    await pressButton('Remove sighting 1');
    await pressButton('Remove');

    await waitFor(() => expect(screen.queryByText('1 sighting')).not.toBeOnTheScreen());
  });

  it('lets its owner renew it', async () => {
    const post = buildAlertPost({ alertType: 'lost_item', isOwner: true }, { canRenew: true });
    await renderDetail(post);
    const renewedPost = { ...post, expiresAt: getTimeInHours(21) };
    mockApi.onPost('/posts/post-1/renew').reply(200, renewedPost);
    mockApi.onGet('/posts/post-1').reply(200, renewedPost);

    await pressButton('Renew for 12 h');

    expect(await screen.findByText('21 h left')).toBeOnTheScreen();
  });
});

describe('an event', () => {
  const times = { startsAt: '2099-07-10T18:00:00Z', endsAt: '2099-07-10T20:00:00Z' };

  it('sends an RSVP', async () => {
    await renderDetail(buildEventPost());
    mockApi
      .onPost('/posts/post-1/rsvp')
      .reply(200, buildEventPost({}, { goingCount: 7, viewerRsvp: 'going' }));

    fireEvent.press(screen.getByRole('checkbox', { name: 'Going · 0' }));

    expect(await screen.findByRole('checkbox', { name: 'Going · 7' })).toBeChecked();
    expect(getRequestBodies('post', '/posts/post-1/rsvp')).toEqual([{ state: 'going' }]);
  });

  it('names its time zone when the device is in another', async () => {
    await renderDetail(buildEventPost({}, { ...times, timeZone: 'America/New_York' }));

    expect(screen.getByText(/2:00\sPM – 4:00\sPM/)).toBeOnTheScreen();
    expect(screen.getByText('Local time in America/New York')).toBeOnTheScreen();
  });

  it('acceptance 12: makes one calendar entry when added twice', async () => {
    const { adapters } = await renderDetail(buildEventPost({}, times));

    fireEvent.press(screen.getByText('Add to calendar'));
    fireEvent.press(screen.getByText('Add to calendar'));
    await screen.findByText('In your calendar');

    expect(adapters.calendar.addEntry.mock.calls).toMatchObject([
      [
        {
          title: 'Jazz in the park',
          startsAt: new Date(times.startsAt),
          endsAt: new Date(times.endsAt),
          timeZone: 'Europe/Madrid',
        },
      ],
    ]);
  });

  it('offers Settings when calendar access is denied', async () => {
    const { adapters } = await renderDetail(buildEventPost());
    adapters.calendar.addEntry.mockResolvedValue('denied');

    await pressButton('Add to calendar');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  it('opens directions to its display point', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderDetail(buildEventPost({ displayLat: 40.4, displayLng: -3.7 }));

    await pressButton('Directions');

    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('=40.4,-3.7'));
  });
});

describe('the menu', () => {
  it('offers no direct message to an anonymous author', async () => {
    await renderDetail(buildPost({ anonymous: true, author: null }));

    await pressButton('More options');

    expect(screen.getByText('Block this post')).toBeOnTheScreen();
    expect(screen.queryByText(/^Message/)).not.toBeOnTheScreen();
  });

  it('deletes nothing until the owner confirms', async () => {
    await renderDetail(buildPost({ isOwner: true }));

    await pressButton('More options');
    await pressButton('Delete');
    await pressButton('Keep it');

    expect(getRequests('delete', '/posts/post-1')).toEqual([]);
  });

  it('leads from a locked Duplicate to Pro', async () => {
    const { navigation } = await renderDetail(buildPost({ isOwner: true }), {
      ownBusiness: buildOwnBusiness(),
    });

    await pressButton('More options');
    await pressButton(/Needs Business Pro/);

    expect(navigation.getCurrentRoute()?.name).toBe('BusinessPro');
  });

  it('deletes the copy on Undo after Duplicate', async () => {
    await renderDetail(buildPost({ isOwner: true }), {
      ownBusiness: buildOwnBusiness({ proUntil: PRO_UNTIL }),
    });
    mockApi.onPost('/posts/post-1/duplicate').reply(201, buildPost({ id: 'copy' }));
    mockApi.onDelete('/posts/copy').reply(204);

    await pressButton('More options');
    await pressButton('Duplicate');
    await pressButton('Undo');

    await waitFor(() =>
      expect(screen.queryByText('A copy is now on the map.')).not.toBeOnTheScreen(),
    );
    expect(getRequests('delete', '/posts/copy')).toHaveLength(1);
  });
});
