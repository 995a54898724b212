import { parseArgs } from 'node:util';

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

import { API_PORT, METRO_PORT, PREVIEW_PORT, runManage, SERVER_DIRECTORY } from './environment';
import { requireFreePort, requireGeoLibraries } from './prerequisites';

const serverOptions = {
  cwd: SERVER_DIRECTORY,
  env: { DJANGO_SETTINGS_MODULE: 'dev.settings', PYTHONUNBUFFERED: '1' },
};
const expoOptions = { env: { EXPO_PUBLIC_API_PORT: String(API_PORT), BROWSER: 'none' } };

// Without Redis the dev settings run tasks eagerly, so beat needs no worker.
const celeryArguments = process.env.REDIS_URL ? 'worker --beat --concurrency 2' : 'beat';

const SERVER_COMMANDS: ConcurrentlyCommandInput[] = [
  {
    name: 'api',
    // Listens on every interface, because a phone connects over the local network.
    command: `.venv/bin/python -m uvicorn dev.asgi:application --host 0.0.0.0 --port ${API_PORT} --lifespan off --ws-max-size 1048576 --reload --timeout-graceful-shutdown 2`,
    ...serverOptions,
  },
  {
    name: 'jobs',
    command: `.venv/bin/python -m celery --app config.celery --quiet ${celeryArguments} --loglevel WARNING`,
    ...serverOptions,
  },
];

const APP_COMMANDS: ConcurrentlyCommandInput[] = [
  {
    name: 'phone',
    command: `expo start dev/phone --dev-client --port ${METRO_PORT}`,
    ...expoOptions,
  },
  {
    name: 'preview',
    command: `expo start dev/browser --web --port ${PREVIEW_PORT}`,
    ...expoOptions,
  },
];

async function startDevelopment(includesApp: boolean): Promise<void> {
  requireGeoLibraries();
  await requireFreePort('API_PORT', API_PORT);
  if (includesApp) {
    await requireFreePort('METRO_PORT', METRO_PORT);
    await requireFreePort('PREVIEW_PORT', PREVIEW_PORT);
  }

  runManage(['create_database']);
  runManage(['migrate', '--verbosity', '0']);
  runManage(['seed_demo']);

  console.log(`API:     http://localhost:${API_PORT}/api/v1`);
  if (includesApp) console.log(`Preview: http://localhost:${PREVIEW_PORT}`);

  const commands = includesApp ? [...SERVER_COMMANDS, ...APP_COMMANDS] : SERVER_COMMANDS;
  await concurrently(commands, { killOthersOn: ['success', 'failure'], prefixColors: ['auto'] })
    .result;
}

const { values } = parseArgs({ options: { 'server-only': { type: 'boolean' } } });

// concurrently has already printed the failed command and its exit code.
startDevelopment(!values['server-only']).catch(() => process.exit(1));
