import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

// Django reads server/.env too. A variable that is already set is not overwritten.
for (const directory of [ROOT_DIRECTORY, SERVER_DIRECTORY]) {
  const envFile = path.join(directory, '.env');
  if (existsSync(envFile)) process.loadEnvFile(envFile);
}

const readPort = (name: string, defaultPort: number): number =>
  Number(process.env[name] || defaultPort);

export const DATABASE_URL = process.env.DATABASE_URL || 'postgres:///hereabouts';
export const API_PORT = readPort('API_PORT', 8000);
export const METRO_PORT = readPort('METRO_PORT', 8081);
export const PREVIEW_PORT = readPort('PREVIEW_PORT', 8082);
export const E2E_PORT = readPort('E2E_PORT', 8090);
export const E2E_API_PORT = E2E_PORT + 1;

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Runs a command on this terminal, and exits with its status if it fails. */
export function runCommand(
  command: string,
  args: string[],
  options: { cwd?: string; env?: Record<string, string> } = {},
): void {
  const { status, error } = spawnSync(command, args, {
    cwd: options.cwd,
    env: { ...process.env, ...options.env },
    stdio: 'inherit',
  });
  if (error) exitWithMessage(`Cannot run ${command}: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}

export function runPython(args: string[], env: Record<string, string> = {}): void {
  requireServerPackages();
  runCommand(PYTHON_PATH, args, { cwd: SERVER_DIRECTORY, env });
}

/** Keeps the working directory, so that a relative path in `args` means what the caller typed. */
export function runManage(args: string[], env: Record<string, string> = {}): void {
  requireServerPackages();
  runCommand(PYTHON_PATH, [path.join(SERVER_DIRECTORY, 'manage.py'), ...args], {
    env: { DJANGO_SETTINGS_MODULE: 'dev.settings', ...env },
  });
}

export function requireServerPackages(): void {
  if (!existsSync(PYTHON_PATH)) {
    exitWithMessage('The server packages are missing: run `poetry -C server install`.');
  }
}
