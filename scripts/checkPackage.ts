import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { drawLabel } from '../server/commands/drawn/labelPicture';
import { drawReceipt } from '../server/commands/drawn/receiptPicture';
import { runCommand, startServe } from '../server/testing/command';
import { signInFromTerminal } from '../server/testing/trialSignIn';
import type { ReceiptReading } from '../src/utils/domain/schemas/photos';

const scratch = mkdtempSync(join(tmpdir(), 'food-waste-rewards-package-'));

function npm(args: string[], cwd: string): string {
  return execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] }).trim();
}

function filesUnder(folder: string): string[] {
  const entries = readdirSync(folder, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name).slice(folder.length));
}

/** Installs `source` into an empty project, and runs the main job with the command that it gives. */
async function checkInstall(name: string, source: string): Promise<void> {
  const project = join(scratch, name);
  mkdirSync(project);
  writeFileSync(join(project, 'package.json'), '{}');
  npm(['install', source], project);

  const cli = [join(project, 'node_modules/.bin/food-waste-rewards')];
  const environment = { DATA_DIR: join(project, 'data') };
  const server = await startServe(environment, cli);
  try {
    const shopper = await signInFromTerminal(server, 'shopper@example.com');
    assert.match(String(await shopper.ok('GET', '/')), /<script src=/);
    const webFiles = filesUnder(join(project, 'node_modules/food-waste-rewards/dist/web'));
    assert.equal(webFiles.length, filesUnder('dist/web').length, 'The package lacks some files of the web app');
    for (const file of webFiles) await shopper.ok('GET', file);

    const receiptKey = await shopper.upload(await drawReceipt({ date: '2027-01-05' }));
    const receipt = await shopper.ok<ReceiptReading>('POST', '/receipts/read', { photoKey: receiptKey });
    assert.deepEqual([receipt.purchaseDate, receipt.totalCents], ['2027-01-05', 1048]);
    const labelKey = await shopper.upload(await drawLabel({ barcode: '036000291452' }));
    const label = await shopper.ok<{ upc: string }>('POST', '/barcodes/read', { photoKey: labelKey });
    assert.equal(label.upc, '00036000291452');

    await shopper.earn(80, await signInFromTerminal(server, 'reviewer@example.com'));
    assert.match((await runCommand(['audit'], environment, cli)).output, /\$0\.80 available/);
  } finally {
    await server.stop();
  }
  console.log(
    `Installed from a ${name}, the command serves the web app, reads a receipt and a barcode, and runs the main job.`,
  );
}

async function main(): Promise<void> {
  await checkInstall('tarball', join(scratch, npm(['pack', '--silent', '--pack-destination', scratch], '.')));
  await checkInstall('git-url', `git+${pathToFileURL('.')}`);
}

void main().finally(() => rmSync(scratch, { recursive: true }));
