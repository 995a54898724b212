import { mockApi } from '@test/mockApi';

import { uploadPostPhoto } from './postPublishing';

/** Starts an upload that stays pending until the test finishes it or the client aborts it. */
async function startUpload() {
  jest.useFakeTimers();
  let request;
  let finish;
  mockApi.onPost('/posts/post-1/photos').reply(
    (config) =>
      new Promise((resolve, reject) => {
        request = config;
        finish = () => resolve([201, {}]);
        config.signal.addEventListener('abort', () => reject(new Error('Aborted')));
      }),
  );
  const outcome = uploadPostPhoto('post-1', new FormData(), {
    idempotencyKey: 'key',
    onProgress: jest.fn(),
  }).then(
    () => 'stored',
    (error) => error.code,
  );
  await jest.advanceTimersByTimeAsync(0);
  return { request, finish, outcome };
}

it('times out after 10 s without progress', async () => {
  const { outcome } = await startUpload();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await outcome).toBe('timeout');
});

it('lets a slow upload run for as long as it makes progress', async () => {
  const { request, finish, outcome } = await startUpload();

  for (const progress of [0.3, 0.6, 0.9]) {
    await jest.advanceTimersByTimeAsync(9_000);
    request.onUploadProgress({ progress });
  }
  finish();
  await jest.advanceTimersByTimeAsync(0);

  expect(await outcome).toBe('stored');
});
