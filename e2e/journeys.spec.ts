import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getDistanceMeters } from '@/core/geo';

import { createUser, expect, goOffline, goOnline, openAccountChooser, test } from './support';
import { createBusiness } from './support/businesses';
import { expectMessages, typeAndSend } from './support/chat';
import { addPhotos, getMessageField, getPublishButton } from './support/compose';
import { createPost } from './support/posts';

const QUESTION = 'Who repairs bikes?';

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click();

/** Lets the next request to `url` reach the server, and loses its response. */
function dropNextResponse(page: Page, url: string) {
  const dropResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  return page.route(url, dropResponse, { times: 1 });
}

async function writeAnonymousQuestion(page: Page) {
  await page.getByRole('radio', { name: 'Question' }).click();
  await getMessageField(page).fill(QUESTION);
  await page.getByRole('switch', { name: 'Post anonymously' }).click();
}

test('a newcomer asks anonymously from home, and a neighbour answers without learning who', async ({
  openApp,
  openSecondApp,
}) => {
  const name = `Ana ${randomUUID().slice(0, 8)}`;
  const page = await openApp({ locationPermission: 'undetermined' });
  await clickButton(page, 'Use my location');
  await clickButton(page, 'New post');
  const chooser = await openAccountChooser(page);
  await chooser.getByLabel('Or any other name').fill(name);
  await clickButton(chooser, 'Continue');
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toHaveCount(0);
  await clickButton(page, 'New post');
  await writeAnonymousQuestion(page);
  await getPublishButton(page).click();
  await clickButton(page, 'Write a reply');
  await typeAndSend(page, 'Ideally one that opens on Sundays');

  const neighbourPage = await openSecondApp({ user: await createUser('Ben'), path: '/nearby' });
  await clickButton(neighbourPage, new RegExp(QUESTION));
  await clickButton(neighbourPage, 'Write a reply');
  await typeAndSend(neighbourPage, 'Try Spokes');

  await expectMessages(page, ['Ideally one that opens on Sundays', 'Try Spokes']);
  await expect(neighbourPage.getByRole('button', { name: /^Author/ })).toBeVisible();
  expect(await neighbourPage.content()).not.toContain(name);
});

test('acceptance 5: another account gets a point 150–300 m from an approximate post', async ({
  openApp,
  position,
}) => {
  const page = await openApp({ user: await createUser(), path: '/compose' });
  await getMessageField(page).fill(QUESTION);
  await page.getByRole('radio', { name: /^Approximate/ }).click();
  await getPublishButton(page).click();
  await expect(page.getByRole('heading', { name: QUESTION })).toBeVisible();

  const { data } = await (await createUser('Ben')).api.get('/posts', { params: position });

  const [post] = data.results;
  const offsetMeters = getDistanceMeters(position, { lat: post.displayLat, lng: post.displayLng });
  expect(offsetMeters).toBeGreaterThanOrEqual(150);
  expect(offsetMeters).toBeLessThanOrEqual(300);
  expect(post).not.toHaveProperty('lat');
});

test('an anonymous question with a photo is published once over a connection that keeps dropping', async ({
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp({ user, path: '/compose' });
  await writeAnonymousQuestion(page);
  await addPhotos(page, ['amber']);
  await dropNextResponse(page, '**/api/v1/posts');
  await dropNextResponse(page, '**/api/v1/posts/*/photos');

  await getPublishButton(page).click();
  await expect(page.getByText("We couldn't confirm your post")).toBeVisible();
  await goOffline(page);
  await goOnline(page);
  await clickButton(page, 'Retry');
  await expect(page.getByText('Posted, with 1 photo still to go')).toBeVisible();
  await clickButton(page, 'Retry');

  await expect(page.getByText('Anonymous (you)')).toBeVisible();
  const { data } = await user.api.get('/me/posts');
  expect(data.results).toMatchObject([{ anonymous: true, photos: [{ width: 640 }] }]);
});

test('a sighting is counted once over a connection that keeps dropping', async ({
  openApp,
  position,
}) => {
  const owner = await createUser('Lena');
  const alert = await createPost(owner, position, { kind: 'alert', alertType: 'lost_pet' });
  const page = await openApp({ user: await createUser('Jonas'), path: `/posts/${alert.id}` });
  await dropNextResponse(page, '**/vote');
  const firstFailure = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/vote'),
  );
  await page.getByRole('checkbox', { name: /^I saw it/ }).click();
  await firstFailure;
  await expect(page.getByText("We can't reach Hereabouts")).toBeVisible();

  await dropNextResponse(page, '**/vote');
  for (const attempt of ['lost', 'confirmed']) {
    await test.step(`the ${attempt} attempt`, async () => {
      await clickButton(page, 'Add the spot');
      await clickButton(page, 'Use this spot');
    });
  }

  await expect(page.getByText('Your sighting is on the trail')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'I saw it · 1' })).toBeChecked();
  await expect(page.getByRole('img', { name: 'Map with 1 sighting' })).toBeVisible();
});

test('a business runs a weekly market, gets an RSVP and ends the series', async ({
  openApp,
  openSecondApp,
  position,
}) => {
  const owner = await createUser();
  await createBusiness(owner, position);
  const page = await openApp({ user: owner, path: '/compose?kind=event' });
  await page.getByRole('textbox', { name: 'Title' }).fill('Sunday market');
  await page.getByRole('textbox', { name: 'Description' }).fill('Bread, cheese and flowers.');
  await page.getByRole('switch', { name: 'Post as Corner Bakery' }).click();
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await getPublishButton(page).click();
  await expect(page.getByText('Repeats every week')).toBeVisible();

  const neighbourPage = await openSecondApp({ user: await createUser('Ben'), path: '/nearby' });
  await clickButton(neighbourPage, /Sunday market/);
  const rsvpResponse = neighbourPage.waitForResponse('**/rsvp');
  await neighbourPage.getByRole('checkbox', { name: 'Going · 0' }).click();
  await rsvpResponse;
  await clickButton(page, 'More options');
  await clickButton(page, 'Stop repeating');
  await page
    .getByRole('dialog', { name: 'Stop repeating?' })
    .getByRole('button', { name: 'Stop repeating' })
    .click();

  await expect(page.getByText('Repeats every week')).toHaveCount(0);
  await expect(page.getByRole('checkbox', { name: 'Going · 1' })).toBeVisible();
});
