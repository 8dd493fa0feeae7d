import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { PROJECT_ROOT, runExpoTool } from './expoCli';

const COMPRESSIBLE = /\.(css|html|ico|js|json|ttf|wasm)$/;

/** The server sends these as they are, so it spends no time compressing. */
async function writeCompressedCopies(file: string): Promise<void> {
  const bytes = await readFile(file);
  await Promise.all([
    promisify(brotliCompress)(bytes).then((compressed) => writeFile(`${file}.br`, compressed)),
    promisify(gzip)(bytes, { level: 9 }).then((compressed) => writeFile(`${file}.gz`, compressed)),
  ]);
}

async function buildWeb(outDir: string): Promise<void> {
  console.log('Building the web app…');
  await runExpoTool('cli', ['export', '--platform', 'web', '--output-dir', outDir]);
  const files = (await readdir(outDir, { recursive: true })).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(files.map((file) => writeCompressedCopies(path.join(outDir, file))));
  console.log(`Built the web app in ${outDir}`);
}

buildWeb(path.resolve(process.argv[2] ?? path.join(PROJECT_ROOT, 'dist/web'))).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
