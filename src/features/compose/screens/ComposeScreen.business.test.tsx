import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMe } from '@test/builders/account';
import { buildOwnBusiness, PRO_UNTIL } from '@test/builders/business';
import { buildPage } from '@test/builders/page';
import { buildAlertPost, buildPhoto, buildPost, getTimeInHours } from '@test/builders/post';
import { enterText, pressControl, publishPost, renderCompose } from '@test/composeScreen';
import { mockApi } from '@test/mockApi';

const freeOwner = { ownBusiness: buildOwnBusiness(), params: { asBusiness: true } };
const proOwner = { ...freeOwner, ownBusiness: buildOwnBusiness({ proUntil: PRO_UNTIL }) };

it("publishes a business balloon at the business's address, and never anonymously", async () => {
  await renderCompose({ ...freeOwner, params: {}, viewer: buildMe({ defaultAnonymous: true }) });
  enterText('Message', '2 for 1 on sourdough');

  await pressControl('switch', 'Post as Corner Bakery');

  expect(await publishPost()).toMatchObject({
    businessId: 'business-1',
    anonymous: false,
    locMode: 'exact',
    lat: 48.204,
  });
});

it('publishes the chosen duration', async () => {
  await renderCompose(freeOwner);
  enterText('Message', '2 for 1 on sourdough');

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect((await publishPost()).durationHours).toBe(23);
});

it('publishes an alert as the person', async () => {
  await renderCompose(freeOwner);
  await pressControl('radio', 'Alert');
  await pressControl('radio', 'Traffic');

  expect((await publishPost()).businessId).toBeNull();
});

it('repeats a business event weekly', async () => {
  await renderCompose({ ...freeOwner, params: { asBusiness: true, kind: 'event' } });
  enterText('Title', 'Bake your first loaf');
  enterText('Description', 'Flour provided.');

  await pressControl('switch', 'Repeat weekly');

  expect((await publishPost()).event.repeatWeekly).toBe(true);
});

it.each([
  ['an owner', freeOwner, 'Edit business details'],
  ['a member without a business', {}, /Post as a business/],
])('links %s to the business editor', async (_name, options, buttonName) => {
  const { navigation } = await renderCompose(options);

  await pressControl('button', buttonName);

  expect(navigation.getCurrentRoute().name).toBe('BusinessEditor');
});

it('acceptance 7: locks Schedule, Duplicate and Ideas without Pro', async () => {
  await renderCompose(freeOwner);

  expect(await screen.findAllByRole('button', { name: /locked/ })).toHaveLength(3);
});

it('schedules a post with Pro', async () => {
  const publishAt = getTimeInHours(30);
  await renderCompose(proOwner);
  enterText('Message', '2 for 1 on sourdough');

  await pressControl('switch', 'Schedule for later');
  enterText('Publish at', publishAt);

  expect((await publishPost('Schedule')).publishAt).toBe(publishAt);
});

it('fills the text from an idea', async () => {
  mockApi.onPost('/ideas').reply(200, { ideas: ['Warm rye', 'Fresh buns', 'Late loaves'] });
  await renderCompose(proOwner);

  await pressControl('button', 'Ideas');
  await pressControl('button', /Fresh buns/);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Fresh buns');
});

describe('duplicating an earlier balloon', () => {
  const earlierBalloon = buildPost({
    text: 'Rye is out of the oven',
    business: { id: 'business-1', name: 'Corner Bakery', logoUrl: null },
    locMode: 'exact',
    publishAt: '2026-05-01T08:00:00Z',
    expiresAt: '2026-05-01T11:00:00Z',
    photos: [buildPhoto({ id: 'photo-1' }), buildPhoto({ id: 'photo-2' })],
    coverPhotoId: 'photo-2',
  });

  beforeEach(() => {
    mockApi
      .onGet('/me/posts')
      .reply(200, buildPage([buildAlertPost({ id: 'post-2' }), earlierBalloon]));
  });

  it('fills in its text, duration, photos and cover', async () => {
    await renderCompose(proOwner);

    await pressControl('button', 'Duplicate an earlier balloon');
    await pressControl('button', /Rye is out of the oven/);

    expect(await screen.findByRole('button', { name: 'Photo 2, cover' })).toBeOnTheScreen();
    expect(await publishPost()).toMatchObject({ text: 'Rye is out of the oven', durationHours: 3 });
  });

  it("keeps the owner's position approximate when the copy is posted as the person", async () => {
    await renderCompose(proOwner);
    await pressControl('button', 'Duplicate an earlier balloon');
    await pressControl('button', /Rye is out of the oven/);
    await screen.findByRole('button', { name: 'Photo 2, cover' });

    await pressControl('switch', 'Post as Corner Bakery');

    expect(await publishPost()).toMatchObject({ businessId: null, locMode: 'approx' });
  });

  it('keeps the form when a photo cannot be downloaded', async () => {
    const { adapters } = await renderCompose(proOwner);
    adapters.photoPicker.downloadPhoto.mockRejectedValue(new Error('Connection lost'));
    enterText('Message', 'My own words');

    await pressControl('button', 'Duplicate an earlier balloon');
    await pressControl('button', /Rye is out of the oven/);
    await waitFor(() => expect(adapters.toast.show).toHaveBeenCalled());

    expect(screen.getByLabelText('Message', { includeHiddenElements: true })).toHaveDisplayValue(
      'My own words',
    );
  });
});
