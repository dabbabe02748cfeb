// Plain JavaScript, because a production install has the build but not tsx. A checkout that was never built has tsx.
import { existsSync } from 'node:fs';

const builtEntryUrl = new URL('../dist/moderatorCli.js', import.meta.url);

if (existsSync(builtEntryUrl)) {
  await import(builtEntryUrl.href);
} else {
  await import('tsx');
  await import('../src/moderatorCli.ts');
}
