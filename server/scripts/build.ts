import { rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import packageManifest from '../package.json' with { type: 'json' };

const serverDirectory = fileURLToPath(new URL('..', import.meta.url));
const outputDirectory = path.join(serverDirectory, 'dist');

await rm(outputDirectory, { recursive: true, force: true });
await build({
  absWorkingDir: serverDirectory,
  entryPoints: ['src/main.ts', 'src/moderatorCli.ts', 'src/workers/*.ts'],
  outbase: 'src',
  outdir: outputDirectory,
  bundle: true,
  // The contract is TypeScript source, so it is bundled; every other package loads from node_modules.
  external: Object.keys(packageManifest.dependencies).filter((name) => !name.startsWith('@hemlore/')),
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  logLevel: 'info',
});
