import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runCommand } from './environment';

/** React Native ships no Hermes compiler for Linux on Arm. */
export const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

export interface PhoneBundle {
  platform: string;
  byteCount: number;
  sources: string[];
}

function readBundle(platform: string, outputDirectory: string): PhoneBundle {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!sourceMapName) throw new Error(`${platform}: no source map in ${directory}`);

  const sourceMapPath = path.join(directory, sourceMapName);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return { platform, sources, byteCount: statSync(sourceMapPath.replace(/\.map$/, '')).size };
}

/** Exports the production entry for both platforms, and keeps no file. */
export function exportPhoneBundles(): PhoneBundle[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hereabouts-export-'));
  const bytecodeOptions = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
  runCommand('expo', [
    'export',
    '--source-maps',
    ...bytecodeOptions,
    '--output-dir',
    outputDirectory,
  ]);
  const bundles = ['ios', 'android'].map((platform) => readBundle(platform, outputDirectory));
  rmSync(outputDirectory, { recursive: true });
  return bundles;
}
