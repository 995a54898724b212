import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/ui';
import { buildMe, buildUserSummary } from '@test/builders/account';
import { mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { ReportOfferHost } from '../components/ReportOfferHost';
import { useBlockAction } from './useBlockAction';

const onResult = jest.fn();

const pressButton = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name }));

async function startBlock(authorName: string | null, options: object = { viewer: buildMe() }) {
  function BlockButton() {
    const confirmBlock = useBlockAction();
    return (
      <>
        <Button
          label="Start"
          onPress={() => void confirmBlock({ type: 'post', id: '1' }, authorName).then(onResult)}
        />
        <ReportOfferHost />
      </>
    );
  }
  const view = await renderScreen(BlockButton, options);
  await pressButton('Start');
  return view;
}

it('blocks a named author after confirmation', async () => {
  mockApi.onPost('/posts/1/block').reply(200, { id: 'block-1', user: buildUserSummary() });
  const { adapters } = await startBlock('Lena');

  await pressButton('Block');

  await waitFor(() => expect(onResult).toHaveBeenCalledWith(true));
  expect(adapters.toast.show).toHaveBeenCalledWith({ tone: 'success', title: 'Lena is blocked' });
});

it('offers a report after blocking an anonymous post', async () => {
  mockApi.onPost('/posts/1/block').reply(200, { id: 'block-1', user: null });
  await startBlock(null);

  await pressButton('Block post');

  expect(await screen.findByText('Blocked. Report it too?')).toBeVisible();
});

it('resolves to false when cancelled', async () => {
  await startBlock('Lena');

  await pressButton('Cancel');

  await waitFor(() => expect(onResult).toHaveBeenCalledWith(false));
});

it('shows a failed block', async () => {
  mockApi.onPost('/posts/1/block').networkError();
  const { adapters } = await startBlock('Lena');

  await pressButton('Block');

  await waitFor(() => expect(onResult).toHaveBeenCalledWith(false));
  expect(adapters.toast.show).toHaveBeenCalledWith(expect.objectContaining({ tone: 'error' }));
});

it('sends a guest to Sign-in', async () => {
  const { navigation } = await startBlock('Lena', {});

  expect(navigation.getCurrentRoute()?.name).toBe('SignIn');
});
