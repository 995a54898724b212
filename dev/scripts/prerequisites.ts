import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { exitWithMessage, PYTHON_PATH, requireServerPackages } from './environment';

const GEO_LIBRARIES_CHECK = `
from django.conf import settings
settings.configure()
from django.contrib.gis import gdal, geos
geos.geos_version()
`;

const CHROMIUM_EXECUTABLES = ['chromium', 'chromium-browser', 'google-chrome'];

export function requireGeoLibraries(): void {
  requireServerPackages();
  const { status, stderr } = spawnSync(PYTHON_PATH, ['-c', GEO_LIBRARIES_CHECK]);
  if (status === 0) return;
  exitWithMessage(
    stderr.includes('ModuleNotFoundError')
      ? 'The server packages are incomplete: run `poetry -C server install`.'
      : 'The GDAL and GEOS libraries are missing: install them with PostGIS.',
  );
}

export function requireFreePort(variableName: string, port: number): Promise<void> {
  return new Promise((resolve) => {
    const server = createServer()
      .once('error', () =>
        exitWithMessage(`Port ${port} is in use: stop its process or set ${variableName}.`),
      )
      .listen(port, () => server.close(() => resolve()));
  });
}

export function findChromium(): string {
  const directories = String(process.env.PATH).split(path.delimiter);
  return (
    process.env.CHROMIUM_PATH ||
    CHROMIUM_EXECUTABLES.flatMap((name) =>
      directories.map((directory) => path.join(directory, name)),
    ).find(existsSync) ||
    exitWithMessage('Chromium is not on PATH: install it or set CHROMIUM_PATH.')
  );
}
