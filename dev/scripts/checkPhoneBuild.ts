import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { exitWithMessage, runCommand } from './environment';

const MAX_BUNDLE_BYTES = 6_000_000;
const DEVELOPMENT_MODULE = /^\/?(dev|test|e2e)\/|node_modules\/(maplibre-gl|react-native-web)\//;

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'READ_CALENDAR',
  'VIBRATE',
  'WRITE_CALENDAR',
  'WRITE_EXTERNAL_STORAGE',
];

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCalendarsUsageDescription',
  'NSCalendarsWriteOnlyAccessUsageDescription',
  'NSCameraUsageDescription',
  // Added by expo-dev-client, which strips it from a release build.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

interface IntrospectedConfig {
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown> };
      android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
    };
  };
}

function checkBundle(platform: string, outputDirectory: string): string[] {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!sourceMapName) return [`${platform}: no source map in ${directory}`];

  const sourceMapPath = path.join(directory, sourceMapName);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const byteCount = statSync(sourceMapPath.replace(/\.map$/, '')).size;
  console.log(`${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB`);

  const failures = sources
    .filter((source) => DEVELOPMENT_MODULE.test(source))
    .map((source) => `${platform}: the bundle holds the development module ${source}`);
  // Shows that source paths still have the form that DEVELOPMENT_MODULE expects.
  if (!sources.includes('/src/App.tsx')) failures.push(`${platform}: /src/App.tsx is not a source`);
  if (byteCount > MAX_BUNDLE_BYTES) {
    failures.push(`${platform}: ${byteCount} bytes exceed MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`);
  }
  return failures;
}

function compareLists(label: string, actual: string[], expected: string[]): string[] {
  const actualText = [...actual].sort().join(', ');
  console.log(`${label}: ${actualText || 'none'}`);
  return actualText === expected.join(', ') ? [] : [`${label}: expected [${expected.join(', ')}]`];
}

function checkPermissions(): string[] {
  const output = execFileSync('expo', ['config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
  });
  const { ios, android } = (JSON.parse(output) as IntrospectedConfig)._internal.modResults;
  const androidPermissions = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) =>
      String(attributes['android:name']).replace('android.permission.', ''),
    );
  const iosUsageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  return [
    ...compareLists('Android permissions', androidPermissions, EXPECTED_ANDROID_PERMISSIONS),
    ...compareLists('iOS permissions', iosUsageKeys, EXPECTED_IOS_USAGE_KEYS),
    ...compareLists(
      'iOS background modes',
      (ios.infoPlist.UIBackgroundModes ?? []) as string[],
      [],
    ),
  ];
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hereabouts-export-'));
// React Native ships no Hermes compiler for Linux on Arm.
const bytecodeOptions =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
runCommand('expo', [
  'export',
  '--source-maps',
  ...bytecodeOptions,
  '--output-dir',
  outputDirectory,
]);

const failures = [
  ...checkBundle('ios', outputDirectory),
  ...checkBundle('android', outputDirectory),
  ...checkPermissions(),
];
rmSync(outputDirectory, { recursive: true });
if (failures.length > 0) exitWithMessage(failures.join('\n'));
