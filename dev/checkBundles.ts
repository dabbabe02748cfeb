import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { runExpoExport } from './expoCli.ts';
import { ROOT_DIRECTORY } from './rootDirectory.ts';

const NON_PRODUCTION_PATH_PATTERN = /(^|\/)(dev|e2e|bench|test)\//;

/** Lists the project's own files that the source maps in `outputDirectory` name, relative to the repository root. */
function listBundledSources(outputDirectory: string): string[] {
  const directory = path.join(ROOT_DIRECTORY, outputDirectory);
  const mapPaths = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => path.join(directory, fileName));
  const sourcePaths = mapPaths.flatMap((mapPath) => {
    const { sources }: { sources: string[] } = JSON.parse(readFileSync(mapPath, 'utf8'));
    // Metro's paths start at the repository root; esbuild's are relative to the source map.
    return sources.map((source) => path.join(source.startsWith('/') ? ROOT_DIRECTORY : path.dirname(mapPath), source));
  });
  return [...new Set(sourcePaths)]
    .map((sourcePath) => path.relative(ROOT_DIRECTORY, sourcePath).replaceAll(path.sep, '/'))
    .filter((sourcePath) => !sourcePath.includes('node_modules/'));
}

/** Throws if the bundle holds non-production files. Requiring `entryPath` proves that the source maps were read. */
function checkBundle(outputDirectory: string, entryPath: string): void {
  const sourcePaths = listBundledSources(outputDirectory);
  if (!sourcePaths.includes(entryPath)) throw new Error(`no source map in ${outputDirectory} lists ${entryPath}`);
  const forbiddenPaths = sourcePaths.filter((sourcePath) => NON_PRODUCTION_PATH_PATTERN.test(sourcePath));
  if (forbiddenPaths.length > 0) throw new Error(`${outputDirectory} contains ${forbiddenPaths.join(', ')}`);
  console.log(`${outputDirectory}: ${sourcePaths.length} project files, none from dev/, e2e/, bench/ or test/`);
}

checkBundle('server/dist', 'server/src/main.ts');

// The Hermes compiler has no build for Linux on Arm, and bytecode adds nothing to this check.
await runExpoExport(['--platform', 'ios', '--platform', 'android', '--source-maps', '--no-bytecode'], {
  cwd: path.join(ROOT_DIRECTORY, 'mobile'),
  env: { EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://api.example.com' },
});
checkBundle('mobile/dist/_expo/static/js/ios', 'mobile/index.tsx');
checkBundle('mobile/dist/_expo/static/js/android', 'mobile/index.tsx');
