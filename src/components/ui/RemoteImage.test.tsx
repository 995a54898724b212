import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { saveCredentials } from '@/core/session';

import { RemoteImage } from './RemoteImage';

const saveAccessToken = (accessToken) =>
  saveCredentials({ userId: 'user-mara', accessToken, refreshToken: 'refresh-token' });
const getImage = () => screen.getByTestId('image');
const getAuthorization = () => getImage().props.source[0].headers.Authorization;
const failLoading = () => fireEvent(getImage(), 'error', { nativeEvent: { error: 'failed' } });

beforeEach(async () => {
  await saveAccessToken('old-token');
  render(<RemoteImage testID="image" url="https://api.hereabouts.test/photo.jpg" />);
});

it('requests a failed image again with the refreshed token', async () => {
  failLoading();

  await act(() => saveAccessToken('new-token'));

  expect(getAuthorization()).toBe('Bearer new-token');
});

it('does not reload a loaded image when the token changes', async () => {
  await act(() => saveAccessToken('new-token'));

  expect(getAuthorization()).toBe('Bearer old-token');
});

it('remounts a failed image when the connection returns', () => {
  act(() => onlineManager.setOnline(false));
  failLoading();
  const failedImage = getImage();

  act(() => onlineManager.setOnline(true));

  expect(getImage() === failedImage).toBe(false);
});
