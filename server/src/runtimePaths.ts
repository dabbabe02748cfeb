import path from 'node:path';
import { fileURLToPath } from 'node:url';

// This module runs as src/runtimePaths.ts or inside dist/main.js; the relative paths hold for both.
const modulePath = fileURLToPath(import.meta.url);

export const MIGRATIONS_DIRECTORY = path.join(modulePath, '../../migrations');

/** Returns the path of the entry file `workers/<name>` and the Node.js arguments that load it. */
export function resolveWorker(name: string): { path: string; execArgv: string[] } {
  const extension = path.extname(modulePath);
  return {
    path: path.join(modulePath, '../workers', name + extension),
    execArgv: extension === '.ts' ? ['--import', 'tsx'] : [],
  };
}
