import { writeFile } from 'node:fs/promises';
import { OPENAPI_FILE_URL, renderOpenApiDocument } from './openApiDocument.ts';

await writeFile(OPENAPI_FILE_URL, renderOpenApiDocument());
