import { rmSync } from 'node:fs';
import path from 'node:path';

import {
  DATABASE_URL,
  E2E_API_PORT,
  ROOT_DIRECTORY,
  runManage,
  runPython,
} from '../../dev/scripts/environment';
import { requireGeoLibraries } from '../../dev/scripts/prerequisites';

const databaseUrl = new URL(DATABASE_URL);
databaseUrl.pathname += '_e2e';

const env = {
  DJANGO_SETTINGS_MODULE: 'dev.settings',
  DATABASE_URL: databaseUrl.href,
  API_PORT: String(E2E_API_PORT),
  MEDIA_ROOT: path.join(ROOT_DIRECTORY, '.expo/e2e/media'),
  REDIS_URL: '',
};

if (!process.env.E2E_KEEP_DATABASE) {
  requireGeoLibraries();
  rmSync(env.MEDIA_ROOT, { recursive: true, force: true });
  runManage(['create_database', '--recreate'], env);
  runManage(['migrate', '--verbosity', '0'], env);
  runManage(['seed_demo'], env);
}

runPython(
  [
    '-m',
    'uvicorn',
    'dev.asgi:application',
    '--port',
    env.API_PORT,
    '--lifespan',
    'off',
    '--log-level',
    'warning',
    '--timeout-keep-alive',
    '300',
  ],
  env,
);
