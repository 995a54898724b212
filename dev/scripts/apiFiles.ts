import { runCommand, runManage } from './environment';

export const OPENAPI_PATH = 'server/openapi.yaml';
export const API_TYPES_PATH = 'src/services/schema.generated.ts';

export function generateApiFiles(openApiPath: string, typesPath: string): void {
  runManage(['spectacular', '--validate', '--fail-on-warn', '--file', openApiPath]);
  // A request field with a default is optional.
  runCommand('openapi-typescript', [
    openApiPath,
    '--default-non-nullable',
    'false',
    '--output',
    typesPath,
  ]);
}
