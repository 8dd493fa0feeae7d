import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { devDependencies } from '../package.json';
import { PROJECT_ROOT, runExpoTool } from './expoCli';

type Platform = 'ios' | 'android';

const PLATFORMS: Platform[] = ['ios', 'android'];
const HERMES_MAGIC = 'c61fbc03c103191f';
const SCANNER_PACKAGE = 'react-native-vision-camera-barcode-scanner';
// The name under which that package's JavaScript asks for its native half.
const SCANNER_OBJECT = 'BarcodeScannerFactory';

async function autolinking<Result>(...args: string[]): Promise<Result> {
  return JSON.parse(await runExpoTool('autolinking', [...args, '--json']));
}

async function checkBundles(outDir: string): Promise<void> {
  await runExpoTool('cli', ['export', '--platform', 'ios', '--platform', 'android', '--output-dir', outDir]);
  const { fileMetadata } = JSON.parse(await readFile(path.join(outDir, 'metadata.json'), 'utf8'));
  for (const platform of PLATFORMS) {
    const bundle = await readFile(path.join(outDir, fileMetadata[platform].bundle));
    assert(bundle.toString('hex', 0, 8) === HERMES_MAGIC, `The ${platform} bundle is not Hermes bytecode.`);
    assert(
      bundle.includes(SCANNER_OBJECT) === (platform === 'android'),
      `${SCANNER_PACKAGE} is linked on Android alone, and the ${platform} bundle disagrees.`,
    );
    console.log(`${platform}: ${(bundle.length / 1e6).toFixed(1)} MB of Hermes bytecode`);
  }
}

async function checkLinking(platform: Platform): Promise<void> {
  const [reactNative, expo] = await Promise.all([
    autolinking<{ dependencies: object }>('react-native-config', '--platform', platform),
    autolinking<{ modules: { packageName: string }[] }>(
      'resolve',
      '--platform',
      platform === 'ios' ? 'apple' : platform,
    ),
  ]);
  const linked = [...Object.keys(reactNative.dependencies), ...expo.modules.map((module) => module.packageName)];
  const needed = Object.keys(devDependencies)
    .filter((name) => existsSync(path.join(PROJECT_ROOT, 'node_modules', name, 'android/src')))
    .filter((name) => platform === 'android' || name !== SCANNER_PACKAGE);
  assert(needed.length > 0, 'No native packages are installed.');
  const missing = needed.filter((name) => !linked.includes(name));
  assert(missing.length === 0, `Not linked on ${platform}: ${missing.join(', ')}.`);
  console.log(`${platform}: all ${needed.length} native packages are linked`);
}

/** `verify` only warns about a native package that is installed twice, which no native build survives. */
async function checkNoDuplicates(): Promise<void> {
  const { duplicates } = await autolinking<{ duplicates: { name: string }[] }>('verify');
  assert(duplicates.length === 0, `Installed more than once: ${duplicates.map(({ name }) => name).join(', ')}.`);
}

async function checkPhoneBuilds(): Promise<void> {
  await checkNoDuplicates();
  for (const platform of PLATFORMS) await checkLinking(platform);
  const outDir = await mkdtemp(path.join(tmpdir(), 'phone-bundles-'));
  await checkBundles(outDir).finally(() => rm(outDir, { recursive: true }));
}

checkPhoneBuilds().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
