import { rmSync } from 'node:fs';

import { runManage, runPython } from '../../dev/scripts/environment';
import { requireGeoLibraries } from '../../dev/scripts/prerequisites';
import { API_ENVIRONMENT } from './apiEnvironment';

if (!process.env.E2E_KEEP_DATABASE) {
  requireGeoLibraries();
  rmSync(API_ENVIRONMENT.MEDIA_ROOT, { recursive: true, force: true });
  runManage(['create_database', '--recreate'], API_ENVIRONMENT);
  runManage(['migrate', '--verbosity', '0'], API_ENVIRONMENT);
  runManage(['seed_demo'], API_ENVIRONMENT);
}

runPython(
  [
    '-m',
    'uvicorn',
    'dev.asgi:application',
    '--port',
    API_ENVIRONMENT.API_PORT,
    '--lifespan',
    'off',
    '--log-level',
    'warning',
    '--timeout-keep-alive',
    '300',
  ],
  API_ENVIRONMENT,
);
