import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ReportTarget } from '@/services/moderation';
import { buildMe } from '@test/builders/account';
import { getRequestBodies, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { ReportSheet } from './ReportSheet';

const onClose = jest.fn();

async function chooseCategory(name: string, type: ReportTarget['type'] = 'post') {
  await renderScreen(() => <ReportSheet visible target={{ type, id: '1' }} onClose={onClose} />, {
    viewer: buildMe(),
  });
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function sendReport(details = '') {
  fireEvent.changeText(await screen.findByLabelText(/^Details/), details);
  fireEvent.press(screen.getByRole('button', { name: 'Send report' }));
}

it.each([
  ['post', '/posts/1/report'],
  ['message', '/messages/1/report'],
  ['user', '/users/1/report'],
  ['business', '/businesses/1/report'],
] as const)('reports a %s and closes', async (type, url) => {
  mockApi.onPost(url).reply(204);
  await chooseCategory('Spam or a scam', type);

  await sendReport();

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(getRequestBodies('post', url)).toEqual([{ reason: 'spam' }]);
});

it('appends the details to the reason', async () => {
  mockApi.onPost('/posts/1/report').reply(204);
  await chooseCategory('Something else');

  await sendReport(' Wrong town ');

  await waitFor(() =>
    expect(getRequestBodies('post', '/posts/1/report')).toEqual([{ reason: 'other: Wrong town' }]),
  );
});

it.each([
  ['  ', "Tell us what's wrong."],
  ['😀'.repeat(401), 'This is too long.'],
])('refuses invalid details (%#)', async (details, expectedError) => {
  await chooseCategory('Something else');

  await sendReport(details);

  expect(await screen.findByText(expectedError)).toBeVisible();
});

it('keeps the details when sending fails', async () => {
  mockApi.onPost('/posts/1/report').networkError();
  await chooseCategory('Spam or a scam');

  await sendReport('Asks for money');

  expect(await screen.findByText(/can't reach Hereabouts/)).toBeVisible();
  expect(screen.getByLabelText(/^Details/)).toHaveDisplayValue('Asks for money');
});

it('keeps typed details when the user declines to discard them', async () => {
  await chooseCategory('Spam or a scam');
  fireEvent.changeText(await screen.findByLabelText(/^Details/), 'Asks for money');

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Keep editing' }));

  expect(await screen.findByLabelText(/^Details/)).toHaveDisplayValue('Asks for money');
});

it('returns to the categories on Change', async () => {
  await chooseCategory('Spam or a scam');

  fireEvent.press(await screen.findByText('Change'));

  expect(await screen.findByRole('button', { name: 'False information' })).toBeVisible();
});

it('points to the emergency services for a threat', async () => {
  await chooseCategory('Threats or danger');

  expect(await screen.findByText(/call your local emergency services/)).toBeVisible();
});
