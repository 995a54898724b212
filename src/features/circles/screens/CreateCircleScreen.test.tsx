import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMe } from '@test/builders/account';
import { buildAdministeredCircle } from '@test/builders/circle';
import { createFakeAdapters, denyLocation, DEVICE_POSITION } from '@test/fakes/createFakeAdapters';
import { getRequestBodies, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { CreateCircleScreen } from './CreateCircleScreen';

const submit = () => fireEvent.press(screen.getByRole('button', { name: 'Create circle' }));

async function renderFilledForm() {
  const view = await renderScreen(CreateCircleScreen, { viewer: buildMe() });
  await screen.findByText('Move the centre');
  fireEvent.changeText(screen.getByLabelText('Name'), ' Linden Street 12 ');
  return view;
}

it('sends the name, the zone and the code that it shows', async () => {
  mockApi.onPost('/circles').reply(201, buildAdministeredCircle());
  await renderFilledForm();
  const shownCode = screen.getByText(/^\w{4}-\w{4}$/).props.children;
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  submit();

  await waitFor(() =>
    expect(getRequestBodies('post', '/circles')).toEqual([
      {
        name: 'Linden Street 12',
        ...DEVICE_POSITION,
        radiusKm: 1,
        inviteCode: shownCode.replace('-', ''),
      },
    ]),
  );
});

it('opens the new circle', async () => {
  mockApi.onPost('/circles').reply(201, buildAdministeredCircle());
  const { navigation } = await renderFilledForm();

  submit();

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('CircleDetail'));
});

it('requires a name', async () => {
  await renderScreen(CreateCircleScreen, { viewer: buildMe() });

  submit();

  expect(await screen.findByText('Give your circle a name.')).toBeVisible();
});

it('asks for a centre when location is denied', async () => {
  const adapters = createFakeAdapters();
  denyLocation(adapters);
  await renderScreen(CreateCircleScreen, { viewer: buildMe(), adapters });

  submit();

  expect(await screen.findByText('Choose where the zone is.')).toBeVisible();
});

it.each([
  { failure: 'a lost response', status: 503, code: 'service_unavailable', expectedCodeCount: 1 },
  { failure: 'a code conflict', status: 409, code: 'invite_code_taken', expectedCodeCount: 2 },
])(
  'uses $expectedCodeCount code(s) across $failure',
  async ({ status, code, expectedCodeCount }) => {
    mockApi.onPost('/circles').reply(status, { code, message: '' });
    await renderFilledForm();
    submit();
    await screen.findByText(/try again/i);

    submit();

    await waitFor(() => expect(getRequestBodies('post', '/circles')).toHaveLength(2));
    const inviteCodes = getRequestBodies('post', '/circles').map((body) => body.inviteCode);
    expect(new Set(inviteCodes).size).toBe(expectedCodeCount);
  },
);

it('asks before discarding a typed name', async () => {
  await renderFilledForm();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});
