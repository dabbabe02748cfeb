import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { OPENAPI_FILE_URL, renderOpenApiDocument } from '../scripts/openApiDocument.ts';

test('docs/openapi.json matches the contract', async () => {
  const storedDocument = JSON.parse(await readFile(OPENAPI_FILE_URL, 'utf8'));
  expect(storedDocument, 'run `npm run openapi` to regenerate the file').toEqual(JSON.parse(renderOpenApiDocument()));
});
