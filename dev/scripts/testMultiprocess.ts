import { spawnSync } from 'node:child_process';

import { exitWithMessage, runPython } from './environment';
import { requireGeoLibraries } from './prerequisites';

requireGeoLibraries();
if (spawnSync('redis-server', ['--version']).error) {
  exitWithMessage('redis-server is not on PATH: install Redis.');
}
// After a failure, each later test could wait for its whole timeout.
runPython(['-m', 'pytest', 'tests/multiprocess', '--exitfirst', ...process.argv.slice(2)]);
