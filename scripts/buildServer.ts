import { existsSync, readdirSync, rmSync } from 'node:fs';
import { buildSync } from 'esbuild';

const outdir = process.argv[2] ?? 'dist/server';
const workers = readdirSync('server')
  .map((folder) => `server/${folder}/worker.ts`)
  .filter(existsSync);

rmSync(outdir, { recursive: true, force: true });
buildSync({
  entryPoints: ['server/cli.ts', ...workers],
  outbase: 'server',
  outdir,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  splitting: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // server/workers/entry.ts finds the workers by this.
  define: { __filename: 'import.meta.filename' },
  logLevel: 'warning',
});
