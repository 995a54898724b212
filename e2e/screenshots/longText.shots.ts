import { captureScreen, createPhotoFile, createUser, expect, test, uploadPhoto } from '../support';
import { getMessageField } from '../support/compose';
import { buildEventDetails, createPost } from '../support/posts';

// Outside the sample town, and away from the posts of other scenarios.
const position = { lat: 48.12, lng: 11.42 };
const LONG_NAME = 'Maximiliane von Hohenberg-Lichtenstein';
const LONG_TEXT =
  'Everything has moved to the hall behind the old tram depot, see example.org/neighbourhood/programme. '.repeat(
    4,
  );

test('main screens with long names and text', async ({ openApp }) => {
  const author = await createUser(LONG_NAME);
  const point = { lat: position.lat + 0.002, lng: position.lng, locMode: 'exact' } as const;
  const event = await createPost(author, point, {
    kind: 'event',
    text: LONG_TEXT,
    event: buildEventDetails({
      title: 'International open-air festival of brass bands and choirs',
      category: 'convention',
      cost: '€12.50, or €6 for children and students',
    }),
  });
  for (const color of ['brown', 'amber', 'green', 'violet'] as const) {
    await uploadPhoto(author, `/posts/${event.id}/photos`, createPhotoFile(color));
  }
  const alert = await createPost(
    author,
    { ...point, lat: position.lat - 0.003 },
    { kind: 'alert', alertType: 'community', text: 'Water is off until noon' },
  );
  await createPost(author, { ...point, lng: position.lng - 0.007 }, { text: LONG_TEXT });

  const page = await openApp({ position, user: await createUser(LONG_NAME) });
  await expect(page.getByText('3 posts')).toBeVisible();
  await captureScreen(page, 'long-text-map', { small: true });

  await page.goto('/nearby');
  await page.getByTestId('post-list').waitFor();
  await captureScreen(page, 'long-text-nearby', { small: true });

  await page.goto(`/posts/${event.id}`);
  await page.getByText(LONG_NAME).scrollIntoViewIfNeeded();
  await captureScreen(page, 'long-text-event', { small: true });

  await page.goto(`/posts/${alert.id}`);
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await captureScreen(page, 'long-text-alert', { small: true });

  await page.goto('/compose');
  await getMessageField(page).fill(LONG_TEXT.repeat(2));
  await captureScreen(page, 'long-text-compose', { small: true });
});
