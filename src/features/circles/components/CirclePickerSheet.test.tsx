import { fireEvent, screen } from '@testing-library/react-native';

import { buildMe } from '@test/builders/account';
import { buildCircle } from '@test/builders/circle';
import { buildPage } from '@test/builders/page';
import { mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { CirclePickerSheet } from './CirclePickerSheet';

const onSelect = jest.fn();

const renderPicker = (circleId: string | null) =>
  renderScreen(
    () => <CirclePickerSheet visible circleId={circleId} onSelect={onSelect} onClose={jest.fn()} />,
    { viewer: buildMe() },
  );

it('selects a circle', async () => {
  mockApi.onGet('/circles').reply(200, buildPage([buildCircle()]));
  await renderPicker(null);

  fireEvent.press(await screen.findByRole('radio', { name: 'Linden Street 12' }));

  expect(onSelect).toHaveBeenCalledWith(buildCircle());
});

it('selects the public even when the circles fail to load', async () => {
  mockApi.onGet('/circles').networkError();
  await renderPicker('circle-1');
  await screen.findByRole('button', { name: 'Retry' });

  fireEvent.press(screen.getByRole('radio', { name: 'Everyone' }));

  expect(onSelect).toHaveBeenCalledWith(null);
});
