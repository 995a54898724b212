import { exitWithMessage, runCommand } from './environment';

const [platform, ...expoArguments] = process.argv.slice(2);
if (platform !== 'ios' && platform !== 'android') {
  exitWithMessage('Usage: npm run build:phone -- ios|android [--device]');
}

const keyName = `GOOGLE_MAPS_${platform.toUpperCase()}_API_KEY`;
if (!process.env[keyName]) exitWithMessage(`${keyName} is missing: set it in .env.`);

// The native project is built from the root, where the native modules are declared.
// `npm run dev` then serves it the bundle of dev/phone.
runCommand('expo', [`run:${platform}`, '--no-bundler', ...expoArguments]);
