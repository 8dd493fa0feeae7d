import { readdirSync, rmSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { buildSync } from 'esbuild';

const outdir = process.argv[2] ?? 'dist/server';
const workers = readdirSync('server/features', { recursive: true, encoding: 'utf8' })
  .filter((path) => basename(path) === 'worker.ts')
  .map((path) => ({ in: join('server/features', path), out: join('features', dirname(path), 'worker') }));

rmSync(outdir, { recursive: true, force: true });
buildSync({
  entryPoints: [{ in: 'server/commands/cli.ts', out: 'cli' }, ...workers],
  outdir,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  splitting: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // server/platform/workers/child.ts finds the workers by this.
  define: { __filename: 'import.meta.filename' },
  logLevel: 'warning',
});
