import { readFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { generateApiFiles, OPENAPI_PATH, API_TYPES_PATH } from './apiFiles';
import { exitWithMessage, runCommand, runManage, runPython, SERVER_DIRECTORY } from './environment';

function checkApiFiles(): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hereabouts-api-'));
  const getOutputPath = (file: string) => path.join(outputDirectory, path.basename(file));
  generateApiFiles(getOutputPath(OPENAPI_PATH), getOutputPath(API_TYPES_PATH));
  const staleFiles = [OPENAPI_PATH, API_TYPES_PATH].filter(
    (file) => !readFileSync(file).equals(readFileSync(getOutputPath(file))),
  );
  rmSync(outputDirectory, { recursive: true });
  if (staleFiles.length > 0) {
    exitWithMessage(`Stale: ${staleFiles.join(', ')}. Run \`npm run generate:api\`.`);
  }
}

runPython(['-m', 'ruff', 'check']);
runPython(['-m', 'ruff', 'format', '--check']);
runPython(['-m', 'mypy']);
runCommand('.venv/bin/lint-imports', [], { cwd: SERVER_DIRECTORY });
runManage(['create_database']);
runManage(['makemigrations', '--check', '--dry-run']);
checkApiFiles();
