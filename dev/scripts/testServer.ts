import { runPython } from './environment';
import { requireGeoLibraries } from './prerequisites';

requireGeoLibraries();
runPython(['-m', 'pytest', '--numprocesses', 'auto', ...process.argv.slice(2)]);
