import { fireEvent, screen } from '@testing-library/react-native';

import { buildMe } from '@test/builders/account';
import { getRequestBodies, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { IdeasSheet } from './IdeasSheet';

const IDEAS = ['Fresh bread', 'Warm buns', 'Rye today'];

async function renderSheet({ draft = '2 for 1', ideasEnabled = true } = {}) {
  const onSelect = jest.fn();
  const Host = () => <IdeasSheet visible draft={draft} onSelect={onSelect} onClose={jest.fn()} />;
  await renderScreen(Host, { viewer: buildMe(), config: { ideasEnabled } });
  return onSelect;
}

beforeEach(() => mockApi.onPost('/ideas').reply(200, { ideas: IDEAS }));

it('hands the chosen idea to the caller', async () => {
  const onSelect = await renderSheet();

  fireEvent.press(await screen.findByRole('button', { name: 'Use this idea: Warm buns' }));

  expect(onSelect).toHaveBeenCalledWith('Warm buns');
});

it('sends the first 500 characters of a longer draft', async () => {
  await renderSheet({ draft: '😀'.repeat(501) });

  await screen.findByText('Fresh bread');

  expect(getRequestBodies('post', '/ideas')).toEqual([{ draft: '😀'.repeat(500) }]);
});

it.each([
  [503, 'ideas_timeout', /took too long to answer/],
  [503, 'ideas_unavailable', /isn't available right now/],
  [503, 'ideas_invalid_reply', /didn't come up with anything usable/],
  [429, 'rate_limited', /Try again in 10 min/],
])('explains %s %s and leaves the draft alone', async (status, code, expectedText) => {
  mockApi.onPost('/ideas').reply(status, { code, message: '', retryAfterSeconds: 600 });

  const onSelect = await renderSheet();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(onSelect).not.toHaveBeenCalled();
});

it('requests again on Retry', async () => {
  mockApi.onPost('/ideas').timeout();
  await renderSheet();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockApi.onPost('/ideas').reply(200, { ideas: IDEAS });

  fireEvent.press(retryButton);

  expect(await screen.findByText('Fresh bread')).toBeOnTheScreen();
});

it('explains that the server has no model', async () => {
  await renderSheet({ ideasEnabled: false });

  expect(await screen.findByText(/Ideas isn't switched on/)).toBeOnTheScreen();
});
