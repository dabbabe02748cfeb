import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import express from 'express';
import { runExpoExport } from '../../dev/expoCli.ts';
import { startHttpServer } from '../../dev/httpServer.ts';
import { ROOT_DIRECTORY } from '../../dev/rootDirectory.ts';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');
const INPUT_HASH_PATH = path.join(OUTPUT_DIRECTORY, 'inputs.sha256');
const INPUT_PATHS = [
  'package-lock.json',
  'contract/src',
  'dev/app.json',
  'dev/client',
  'mobile/app',
  'mobile/assets',
  'mobile/components',
  'mobile/src',
];

/** A page on the app's origin that runs no script, for writing to storage before the app starts. */
export const BLANK_PAGE_PATH = '/blank.html';

function listFiles(inputPath: string): string[] {
  if (!existsSync(inputPath)) return [];
  if (statSync(inputPath).isFile()) return [inputPath];
  return readdirSync(inputPath).flatMap((name) => listFiles(path.join(inputPath, name)));
}

function hashInputs(): string {
  const hash = createHash('sha256');
  for (const filePath of INPUT_PATHS.flatMap((inputPath) => listFiles(path.join(ROOT_DIRECTORY, inputPath)))) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

/** Exports the `dev/` entry point for the web, unless the previous export had the same inputs. */
export async function exportWebApp(): Promise<void> {
  const inputHash = hashInputs();
  if (existsSync(INPUT_HASH_PATH) && readFileSync(INPUT_HASH_PATH, 'utf8') === inputHash) return;
  await runExpoExport(['--platform', 'web', '--output-dir', OUTPUT_DIRECTORY, '--max-workers', '2'], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  writeFileSync(INPUT_HASH_PATH, inputHash);
}

/** Serves the export on an ephemeral port. The page reads its API address from the `hemloreApiUrl` global. */
export function serveWebApp() {
  return startHttpServer(
    express()
      .get(BLANK_PAGE_PATH, (_request, response) => response.send('<!doctype html>'))
      .use(express.static(OUTPUT_DIRECTORY))
      .use((_request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY })),
  );
}
