import {
  endSession,
  expireSession,
  onSignOut,
  restoreSession,
  startSession,
  useSessionStore,
} from './sessionStore';

const erasePrivateData = jest.fn();
onSignOut(erasePrivateData);

const signInAs = (userId) =>
  startSession({ userId, accessToken: 'access', refreshToken: 'refresh' });

beforeEach(() => erasePrivateData.mockClear());

it('erases private data on sign-out', async () => {
  await signInAs('mara');

  await endSession();

  expect(erasePrivateData).toHaveBeenCalledTimes(1);
});

it('keeps private data when the same user returns after an expired session', async () => {
  await signInAs('mara');
  await expireSession();

  await signInAs('mara');

  expect(erasePrivateData).not.toHaveBeenCalled();
});

it('erases private data when another user signs in after an expired session', async () => {
  await signInAs('mara');
  await expireSession();

  await signInAs('jonas');

  expect(erasePrivateData).toHaveBeenCalledTimes(1);
});

it('starts as a guest when the keychain cannot be read', async () => {
  await restoreSession({
    read: () => Promise.reject(new Error('locked')),
    write: jest.fn(),
    clear: jest.fn(),
  });

  expect(useSessionStore.getState().status).toBe('guest');
});
