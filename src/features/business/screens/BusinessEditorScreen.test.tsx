import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Business } from '@/services/businesses';
import { buildMe } from '@test/builders/account';
import { buildOwnBusiness, CLOSED_HOURS, PRO_UNTIL } from '@test/builders/business';
import { getRequestBodies, getRequests, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { parseClockTime } from '../openingHours';
import { BusinessEditorScreen } from './BusinessEditorScreen';

const BUSINESS_URL = '/businesses/business-1';
const STORED_BUSINESS = buildOwnBusiness().business;
const REGIONS = [
  { countryCode: 'DE', countryName: 'Germany', callingCode: 49, timeZone: 'Europe/Berlin' },
  { countryCode: 'BR', countryName: 'Brazil', callingCode: 55, timeZone: 'America/Sao_Paulo' },
];

async function renderEditor(overrides: Partial<Business> | null = {}) {
  mockApi.onGet('/regions').reply(200, { results: REGIONS });
  mockApi
    .onGet('/me/business')
    .reply(200, overrides ? buildOwnBusiness(overrides) : { business: null });
  const { adapters, navigation } = await renderScreen(BusinessEditorScreen, { viewer: buildMe() });
  await screen.findByLabelText('Business name');
  const waitUntilClosed = () =>
    waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Tabs'));
  return { adapters, navigation, waitUntilClosed };
}

async function press(name: string | RegExp, role = 'button') {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

const typeText = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

const setTime = (label: string, time: string) =>
  typeText(label, parseClockTime(time).toISOString());

async function fillRequiredFields() {
  await typeText('Business name', 'Corner Bakery');
  await typeText('Address', '12 Market Street');
  await press(/Place it on the map/);
  await press('Use this spot');
}

beforeEach(() => {
  mockApi.onPost('/businesses').reply(201, STORED_BUSINESS);
  mockApi.onPatch(BUSINESS_URL).reply(200, STORED_BUSINESS);
});

describe('activation', () => {
  it('needs only a name, an address and its point', async () => {
    const { waitUntilClosed } = await renderEditor(null);

    await fillRequiredFields();
    await press('Activate for free');

    await waitUntilClosed();
    expect(getRequestBodies('post', '/businesses')).toMatchObject([
      { name: 'Corner Bakery', address: '12 Market Street', lat: expect.any(Number) },
    ]);
  });

  it('marks the missing fields without calling the server', async () => {
    await renderEditor(null);

    await press('Activate for free');

    expect(await screen.findAllByText("This can't be empty.")).toHaveLength(2);
    expect(screen.getByText('Show neighbours where to find you.')).toBeOnTheScreen();
    expect(getRequests('post', '/businesses')).toHaveLength(0);
  });

  it('updates the business that an attempt with a lost response created', async () => {
    const { waitUntilClosed } = await renderEditor(null);
    await fillRequiredFields();
    mockApi.onPost('/businesses').reply(409, { code: 'business_exists', message: 'Exists' });
    mockApi.onGet('/me/business').reply(200, buildOwnBusiness());

    await press('Activate for free');

    await waitUntilClosed();
    expect(getRequests('patch', BUSINESS_URL)).toHaveLength(1);
  });

  it('asks a guest to sign in', async () => {
    await renderScreen(BusinessEditorScreen);

    expect(screen.getByText('Put your business on the map')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it("shows the server's field error and keeps the text", async () => {
    const fields = { phone: ['invalid_phone_number'] };
    mockApi.onPatch(BUSINESS_URL).reply(400, { code: 'validation_failed', message: '', fields });
    await renderEditor();

    await typeText('Phone', '123');
    await press('Save changes');

    expect(await screen.findByText(/Check this number/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('123');
  });

  it('succeeds on a second attempt after a failure', async () => {
    mockApi.onPatch(BUSINESS_URL).networkError();
    const { waitUntilClosed } = await renderEditor();
    await typeText('Business name', 'Bakehouse');
    await press('Save changes');
    await screen.findByText(/We can't reach Hereabouts/);
    mockApi.onPatch(BUSINESS_URL).reply(200, STORED_BUSINESS);

    await press('Save changes');

    await waitUntilClosed();
    expect(getRequestBodies('patch', BUSINESS_URL)[1].name).toBe('Bakehouse');
  });

  it('sends only the contacts that changed', async () => {
    const { waitUntilClosed } = await renderEditor({
      phone: '+390612345678',
      website: 'https://bakery.example',
    });

    await typeText('Website', '');
    await press('Save changes');

    await waitUntilClosed();
    const [changes] = getRequestBodies('patch', BUSINESS_URL);
    expect(changes).toHaveProperty('website', '');
    expect(changes).not.toHaveProperty('phone');
  });

  it('is disabled while offline', async () => {
    await renderEditor();

    act(() => onlineManager.setOnline(false));

    expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
  });

  it('asks before leaving with unsaved text', async () => {
    await renderEditor();
    await typeText('Website', 'bakery.example');

    await press('Back');
    await press('Keep editing');

    expect(screen.getByLabelText('Website')).toHaveDisplayValue('bakery.example');
  });

  it('sends the chosen country with its time zone', async () => {
    const { waitUntilClosed } = await renderEditor();

    await press(/Germany/);
    await typeText('Search for a country or city', 'são paulo');
    await press(/Brazil/);
    await press('Save changes');

    await waitUntilClosed();
    expect(getRequestBodies('patch', BUSINESS_URL)).toMatchObject([
      { countryCode: 'BR', timeZone: 'America/Sao_Paulo' },
    ]);
  });
});

describe('hours', () => {
  async function addSecondMondayInterval() {
    await press(/Monday/);
    await press('Open', 'radio');
    await press('Add more hours');
  }

  it('copies split, overnight hours to another day', async () => {
    const { waitUntilClosed } = await renderEditor();
    const intervals = [
      { open: '09:00', close: '17:00' },
      { open: '19:00', close: '02:00' },
    ];

    await addSecondMondayInterval();
    await setTime('Closes, period 2', '02:00');
    await press('Friday', 'checkbox');
    await press('Done');
    await press('Save changes');

    await waitUntilClosed();
    expect(getRequestBodies('patch', BUSINESS_URL)[0].hours).toEqual({
      ...CLOSED_HOURS,
      monday: intervals,
      friday: intervals,
    });
  });

  it('flags intervals that overlap', async () => {
    await renderEditor();

    await addSecondMondayInterval();
    await setTime('Opens, period 2', '16:00');

    expect(screen.getByText('These hours overlap.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });
});

describe('logo', () => {
  it('stays in the form when its upload fails, and uploads on the next save', async () => {
    mockApi.onPut(`${BUSINESS_URL}/logo`).networkError();
    const { waitUntilClosed } = await renderEditor(null);
    await fillRequiredFields();
    await press('Add logo');
    await press('Choose from library');
    await press('Activate for free');
    await screen.findByText(/Your details are saved, but the logo isn't/);
    mockApi.onPut(`${BUSINESS_URL}/logo`).reply(200, STORED_BUSINESS);

    await press('Save changes');

    await waitUntilClosed();
    expect(getRequests('put', `${BUSINESS_URL}/logo`)).toHaveLength(2);
  });

  it('is removed on save', async () => {
    mockApi.onDelete(`${BUSINESS_URL}/logo`).reply(200, STORED_BUSINESS);
    const { waitUntilClosed } = await renderEditor({ logoUrl: 'https://api.example/logo.jpg' });

    await press('Change logo');
    await press('Remove');
    await press('Save changes');

    await waitUntilClosed();
    expect(getRequests('delete', `${BUSINESS_URL}/logo`)).toHaveLength(1);
  });

  it('offers Settings when the camera is denied', async () => {
    const { adapters } = await renderEditor();
    adapters.photoPicker.pickPhotos.mockResolvedValue({ status: 'denied' });

    await press('Add logo');
    await press('Take a photo');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

describe('differentiator', () => {
  it('is editable with Pro', async () => {
    await renderEditor({ proUntil: PRO_UNTIL, differentiator: 'Wood oven' });

    expect(screen.getByLabelText('What makes you different')).toHaveDisplayValue('Wood oven');
  });

  it('is locked without Pro, with a prompt that leads to the Pro screen', async () => {
    const { navigation } = await renderEditor();

    await press(/What makes you different, locked/);
    await press('Upgrade to Pro');

    expect(navigation.getCurrentRoute()?.name).toBe('BusinessPro');
  });
});
