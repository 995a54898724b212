import { API_TYPES_PATH, generateApiFiles, OPENAPI_PATH } from './apiFiles';

generateApiFiles(OPENAPI_PATH, API_TYPES_PATH);
