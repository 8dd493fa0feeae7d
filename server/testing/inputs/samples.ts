import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { TestContext } from 'vitest';

const { SAMPLES_DIR = '' } = process.env;

export function needsSamples({ skip }: TestContext): void {
  skip(!SAMPLES_DIR, 'SAMPLES_DIR is not set');
}

/** A real file from the folder of public samples, which is kept outside the project. */
export function readSample(path: string): Buffer {
  return readFileSync(join(SAMPLES_DIR, path));
}
