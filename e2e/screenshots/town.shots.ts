import { captureScreen, expect, signInTestLogin, test } from '../support';

async function openTownPost(openApp, name: RegExp) {
  const page = await openApp({ user: await signInTestLogin('Maya') });
  await page.getByRole('button', { name }).dispatchEvent('click');
  await expect(page.getByRole('button', { name: /^See all/ })).toBeAttached();
  return page;
}

async function scrollToConversation(page) {
  await page
    .getByRole('heading', { name: 'Conversation' })
    .evaluate((heading) => heading.scrollIntoView());
}

test('town lost dog', async ({ openApp }) => {
  const page = await openTownPost(openApp, /^Lost pet: Beagle/);
  await expect(page.getByText('3 sightings')).toBeVisible();
  await captureScreen(page, 'town-lost-dog');

  await scrollToConversation(page);
  await captureScreen(page, 'town-lost-dog-trail', { small: true });
});

test('town event', async ({ openApp }) => {
  const page = await openTownPost(openApp, /^Live music: Jazz in the park/);
  await captureScreen(page, 'town-event');

  await scrollToConversation(page);
  await captureScreen(page, 'town-event-replies', { small: true });
});

test('town recommendation', async ({ openApp }) => {
  const page = await openTownPost(openApp, /^Recommendation: Best pastries/);
  await captureScreen(page, 'town-recommendation');
});

test('town scheduled and expired balloons', async ({ openApp }) => {
  const page = await openApp({ user: await signInTestLogin('Sofia'), path: '/settings/posts' });
  await expect(page.getByText('Expired or hidden')).toBeVisible();
  await captureScreen(page, 'town-my-posts');

  await page.getByRole('button', { name: /Cardamom buns are back/ }).click();
  await expect(page.getByText(/^Only you can see this until/)).toBeVisible();
  await captureScreen(page, 'detail-scheduled');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: /A free coffee/ }).click();
  await expect(page.getByText(/^This has expired/)).toBeVisible();
  await captureScreen(page, 'detail-expired');
});
