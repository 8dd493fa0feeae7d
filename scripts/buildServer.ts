import { rmSync } from 'node:fs';
import { buildSync } from 'esbuild';

const outdir = process.argv[2] ?? 'dist/server';

rmSync(outdir, { recursive: true, force: true });
buildSync({
  entryPoints: ['server/cli.ts', 'server/*/worker.ts'],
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
