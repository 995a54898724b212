import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMe } from '@test/builders/account';
import { buildAdministeredCircle } from '@test/builders/circle';
import { getRequestBodies, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { EditCircleScreen } from './EditCircleScreen';

async function saveName(name: string) {
  mockApi.onGet('/circles/circle-1').reply(200, buildAdministeredCircle());
  const view = await renderScreen(EditCircleScreen, {
    viewer: buildMe(),
    params: { circleId: 'circle-1' },
  });
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Save changes' }));
  return view;
}

it('saves the name and closes', async () => {
  mockApi.onPatch('/circles/circle-1').reply(200, buildAdministeredCircle({ name: 'Runners' }));

  const { navigation } = await saveName('Runners');

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Tabs'));
  expect(getRequestBodies('patch', '/circles/circle-1')).toMatchObject([{ name: 'Runners' }]);
});

it('keeps the typed name when saving fails', async () => {
  mockApi.onPatch('/circles/circle-1').networkError();

  await saveName('Runners');

  expect(await screen.findByText(/can't reach Hereabouts/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Runners');
});
