import {
  choosePhotos,
  clickButton,
  createBusiness,
  createPhotoFile,
  createUser,
  enterSplitHours,
  expect,
  fillBusinessBasics,
  grantPro,
  test,
} from './support';
import { getMessageField } from './support/compose';

const BROWSER_TIME_ZONE = 'Europe/Berlin';
const DAY_MS = 24 * 3_600_000;

test("a baker sets up split hours, buys Pro and schedules tomorrow's offer", async ({
  openApp,
  position,
}) => {
  const [baker, neighbour] = [await createUser('Sofia'), await createUser('Tom')];
  const tomorrow = new Date(Date.now() + DAY_MS).toLocaleDateString('sv', {
    timeZone: BROWSER_TIME_ZONE,
  });
  const page = await openApp({ user: baker, path: '/settings' });

  await clickButton(page, /Activate business/);
  await clickButton(page, 'Add logo');
  await choosePhotos(page, [createPhotoFile()], () => clickButton(page, 'Choose from library'));
  await fillBusinessBasics(page);
  await enterSplitHours(page);
  await clickButton(page, 'Done');
  await page.getByLabel('WhatsApp').fill('0151 2345 6789');
  await clickButton(page, 'Activate for free');
  await expect(page.getByText(/Today 7:00\sAM – 1:00\sPM, 3:00\sPM – 6:00\sPM/)).toBeVisible();

  await clickButton(page, 'Post an offer');
  await getMessageField(page).fill('2 for 1 on sourdough');
  await clickButton(page, /Schedule, locked/);
  await clickButton(page, 'Upgrade to Pro');
  await clickButton(page, /Subscribe for/);
  await clickButton(page, 'Confirm purchase');
  await expect(page.getByText('Pro is active')).toBeVisible();
  await clickButton(page, 'Back');

  await page.getByRole('switch', { name: 'Schedule for later' }).click();
  await page.getByLabel('Publish at').fill(`${tomorrow}T12:00`);
  await page.getByRole('button', { name: 'Schedule', exact: true }).click();
  await expect(page).toHaveURL(/\/posts\//);

  expect((await baker.api.get('/me/business')).data.business).toMatchObject({
    whatsapp: '+4915123456789',
    timeZone: BROWSER_TIME_ZONE,
    logoUrl: expect.stringContaining('.jpg'),
  });
  expect((await baker.api.get('/me/posts')).data.results).toMatchObject([
    { text: '2 for 1 on sourdough', status: 'scheduled', business: { name: 'Corner Bakery' } },
  ]);
  const nearbyPosts = await neighbour.api.get('/posts', { params: { ...position, radiusKm: 2 } });
  expect(nearbyPosts.data.results).toEqual([]);
});

test("a neighbour's heart adds to the hearts on the business's posts", async ({
  openApp,
  position,
}) => {
  const [baker, neighbour] = [await createUser('Sofia'), await createUser('Tom')];
  const { id: businessId } = await createBusiness(baker, position);
  const offer = { ...position, kind: 'balloon', text: 'Rye is back', businessId };
  const { data: post } = await baker.api.post('/posts', offer);
  await neighbour.api.post(`/posts/${post.id}/heart`);
  const page = await openApp({ user: neighbour, path: `/businesses/${businessId}` });

  await page.getByRole('checkbox', { name: 'Heart, 1 heart' }).click();

  await expect
    .poll(async () => (await baker.api.get(`/businesses/${businessId}`)).data.heartsCount)
    .toBe(2);
  await expect(page.getByRole('checkbox', { name: 'Heart, 2 hearts' })).toBeChecked();
});

test("the editor shows the server's error for a short phone number", async ({
  openApp,
  position,
}) => {
  const baker = await createUser('Sofia');
  await createBusiness(baker, position);
  const page = await openApp({ user: baker, path: '/settings/business' });

  await page.getByLabel('Phone', { exact: true }).fill('123');
  await clickButton(page, 'Save changes');

  await expect(page.getByText(/Check this number/)).toBeInViewport();
  await expect(page.getByLabel('Phone', { exact: true })).toHaveValue('123');
});

test('an idea replaces the draft and stays editable', async ({ openApp, position }) => {
  const baker = await createUser('Sofia');
  const { id: businessId } = await createBusiness(baker, position);
  await grantPro(baker);
  const page = await openApp({ user: baker, path: `/businesses/${businessId}` });
  await clickButton(page, 'Post an offer');
  const textField = getMessageField(page);
  await textField.fill('Rye is back');

  await clickButton(page, /^Ideas/);
  await clickButton(page, /Use this idea: Today at/);

  await expect(textField).toHaveValue('Today at Corner Bakery: Rye is back.');
  await expect(textField).toBeEditable();
});
