import path from 'node:path';

import { DATABASE_URL, E2E_API_PORT, ROOT_DIRECTORY } from '../../dev/scripts/environment';

const databaseUrl = new URL(DATABASE_URL);
databaseUrl.pathname += '_e2e';

export const API_ENVIRONMENT = {
  DJANGO_SETTINGS_MODULE: 'dev.settings',
  DATABASE_URL: databaseUrl.href,
  API_PORT: String(E2E_API_PORT),
  MEDIA_ROOT: path.join(ROOT_DIRECTORY, '.expo/e2e/media'),
  REDIS_URL: '',
};
