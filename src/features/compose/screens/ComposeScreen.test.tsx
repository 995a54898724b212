import { screen, waitFor } from '@testing-library/react-native';

import { buildMe } from '@test/builders/account';
import { buildPage } from '@test/builders/page';
import { getTimeInHours } from '@test/builders/post';
import { enterText, pressControl, publishPost, renderCompose } from '@test/composeScreen';
import { createFakeAdapters, denyLocation, DEVICE_POSITION } from '@test/fakes/createFakeAdapters';
import { getRequests, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { ComposeScreen } from './ComposeScreen';

const CIRCLE = {
  id: 'circle-1',
  name: 'Weaver Street',
  ...DEVICE_POSITION,
  radiusKm: 1,
  memberCount: 4,
};

describe('balloon', () => {
  it("publishes the trimmed text at the device's position", async () => {
    await renderCompose();
    await pressControl('radio', 'Question');
    enterText('Message', '  Any good bakeries?\n');

    expect(await publishPost()).toMatchObject({
      kind: 'balloon',
      balloonType: 'question',
      text: 'Any good bakeries?',
      locMode: 'approx',
      anonymous: false,
      ...DEVICE_POSITION,
    });
  });

  it('opens the published post', async () => {
    const { navigation } = await renderCompose();
    enterText('Message', 'Hello');

    await publishPost();

    await waitFor(() =>
      expect(navigation.getCurrentRoute()).toMatchObject({
        name: 'PostDetail',
        params: { postId: 'post-1' },
      }),
    );
  });

  it('accepts 500 emoji', async () => {
    await renderCompose();
    enterText('Message', '😀'.repeat(500));

    expect(screen.getByText('500/500')).toBeOnTheScreen();
    expect((await publishPost()).text).toBe('😀'.repeat(500));
  });

  it.each([
    ['501 emoji', '😀'.repeat(501), 'Use 500 characters or fewer.'],
    ['three spaces', '   ', 'Write a few words first.'],
  ])('rejects %s', async (_name, text, expectedError) => {
    await renderCompose();
    enterText('Message', text);

    await pressControl('button', 'Publish');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(getRequests('post', '/posts')).toHaveLength(0);
  });

  it('asks a guest to sign in', async () => {
    await renderScreen(ComposeScreen);

    expect(screen.getByText('Sign in to post')).toBeOnTheScreen();
  });
});

describe('privacy', () => {
  it("starts from the account's defaults", async () => {
    await renderCompose({ viewer: buildMe({ defaultLocMode: 'exact' }) });

    expect(screen.getByText(/^Your name, Mara, and this exact spot/)).toBeOnTheScreen();
  });

  it('selects approximate when Anonymous is turned on', async () => {
    await renderCompose({ viewer: buildMe({ defaultLocMode: 'exact' }) });
    enterText('Message', 'Hello');

    await pressControl('switch', 'Post anonymously');

    expect(await publishPost()).toMatchObject({ anonymous: true, locMode: 'approx' });
  });

  it('warns about a phone number in anonymous text', async () => {
    await renderCompose({ viewer: buildMe({ defaultAnonymous: true }) });

    enterText('Message', 'Call 0151 2345 6789');

    expect(screen.getByText(/could tell people who you are/)).toBeOnTheScreen();
  });

  it('publishes to the chosen circle', async () => {
    mockApi.onGet('/circles').reply(200, buildPage([CIRCLE]));
    await renderCompose();
    enterText('Message', 'Hello');

    await pressControl('button', /Who can see it/);
    await pressControl('radio', 'Weaver Street');

    expect(await screen.findByText(/Only members of Weaver Street/)).toBeOnTheScreen();
    expect((await publishPost()).circleId).toBe('circle-1');
  });

  it("explains a point outside the circle's zone", async () => {
    mockApi.onGet('/circles').reply(200, buildPage([CIRCLE]));
    await renderCompose({ params: { circleId: 'circle-1' } });
    mockApi
      .onPost('/posts')
      .reply(400, { code: 'validation_failed', fields: { circleId: ['outside_zone'] } });
    enterText('Message', 'Hello');

    await publishPost();

    expect(await screen.findByText(/outside the circle's zone/)).toBeOnTheScreen();
  });
});

describe('location', () => {
  const grantCoarseLocation = ({ location }) =>
    location.readPosition.mockResolvedValue({ ...DEVICE_POSITION, isCoarse: true });

  it.each([
    ['denied', denyLocation],
    ['coarse', grantCoarseLocation],
  ])('asks for a point before publishing when location is %s', async (_name, configure) => {
    const adapters = createFakeAdapters();
    configure(adapters);
    await renderCompose({ adapters });
    enterText('Message', 'Hello');

    await pressControl('button', 'Publish');

    expect(await screen.findByRole('button', { name: 'Use this spot' })).toBeOnTheScreen();
    expect(getRequests('post', '/posts')).toHaveLength(0);
  });
});

describe('alert', () => {
  it('publishes in three taps', async () => {
    await renderCompose();

    await pressControl('radio', 'Alert');
    await pressControl('radio', 'Traffic');

    expect(await publishPost()).toMatchObject({
      kind: 'alert',
      alertType: 'traffic',
      text: 'Traffic is held up here.',
    });
  });

  it('shows the emergency note', async () => {
    await renderCompose({ params: { kind: 'alert' } });

    expect(screen.getByText(/call your local emergency number/)).toBeOnTheScreen();
  });

  it('keeps typed text when the type changes', async () => {
    await renderCompose({ params: { kind: 'alert' } });
    enterText('Message', 'Beagle with a red collar');

    await pressControl('radio', 'Lost pet');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Beagle with a red collar');
  });

  it('requires a type', async () => {
    await renderCompose({ params: { kind: 'alert' } });
    enterText('Message', 'Something happened');

    await pressControl('button', 'Publish');

    expect(await screen.findByText('Choose what kind of alert this is.')).toBeOnTheScreen();
  });
});

describe('event', () => {
  async function renderEvent(viewer = buildMe()) {
    await renderCompose({ viewer, params: { kind: 'event' } });
    enterText('Title', 'Jazz in the park');
    enterText('Description', 'Bring a blanket.');
  }

  it("publishes its details in the device's time zone", async () => {
    const [startsAt, endsAt] = [getTimeInHours(48), getTimeInHours(51)];
    await renderEvent();
    await pressControl('radio', 'Live music');
    enterText('Starts', startsAt);
    enterText('Ends', endsAt);
    enterText('Cost', '€5');

    expect((await publishPost()).event).toEqual({
      title: 'Jazz in the park',
      category: 'music',
      startsAt,
      endsAt,
      cost: '€5',
      timeZone: 'Europe/Berlin',
      repeatWeekly: false,
    });
  });

  it('is never anonymous', async () => {
    await renderEvent(buildMe({ defaultAnonymous: true }));

    expect(screen.queryByRole('switch', { name: 'Post anonymously' })).not.toBeOnTheScreen();
    expect((await publishPost()).anonymous).toBe(false);
  });

  it('keeps its duration when the start moves', async () => {
    await renderEvent();

    enterText('Starts', '2099-07-10T18:00:00.000Z');

    expect(screen.getByLabelText('Ends')).toHaveDisplayValue('2099-07-10T20:00:00.000Z');
  });

  it.each([
    [48, 47, 'The end has to be after the start.'],
    [-3, -1, 'Choose a time in the future.'],
  ])('rejects a start in %d h with an end in %d h', async (startHours, endHours, expectedError) => {
    await renderEvent();
    enterText('Starts', getTimeInHours(startHours));
    enterText('Ends', getTimeInHours(endHours));

    await pressControl('button', 'Publish');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });
});
