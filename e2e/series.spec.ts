import { runManage } from '../dev/scripts/environment';
import { createUser, expect, test } from './support';
import { API_ENVIRONMENT } from './support/apiEnvironment';
import { createBusiness } from './support/businesses';
import { buildEventDetails, createPost } from './support/posts';

const HOUR_MS = 3_600_000;
const WEEK_MS = 7 * 24 * HOUR_MS;
// The server refuses an end in the past, so this exceeds the duration of a slow request.
const REMAINING_EVENT_DURATION_MS = 10_000;

/** The end-to-end server runs no periodic jobs. */
function runSeriesJob() {
  const script = 'from posts.tasks import create_next_occurrences; create_next_occurrences()';
  runManage(['shell', '--no-imports', '--command', script], API_ENVIRONMENT);
}

test('acceptance 6: a weekly event that has ended recurs 7 days later', async ({
  openApp,
  position,
}) => {
  const owner = await createUser();
  const business = await createBusiness(owner, position);
  const startMs = Date.now() - HOUR_MS;
  const event = buildEventDetails({
    startsAt: new Date(startMs).toISOString(),
    endsAt: new Date(Date.now() + REMAINING_EVENT_DURATION_MS).toISOString(),
    timeZone: 'UTC',
    repeatWeekly: true,
  });
  const post = await createPost(owner, position, { kind: 'event', businessId: business.id, event });
  await expect
    .poll(async () => (await owner.api.get(`/posts/${post.id}`)).data.status, {
      timeout: 3 * REMAINING_EVENT_DURATION_MS,
    })
    .toBe('expired');

  runSeriesJob();

  const { data } = await owner.api.get('/posts', { params: position });
  expect(data.results.map((result) => Date.parse(result.event.startsAt))).toEqual([
    startMs + WEEK_MS,
  ]);
  const page = await openApp();
  await expect(page.getByRole('button', { name: /Jazz in the park/ })).toBeVisible();
});
