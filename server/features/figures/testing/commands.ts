import { execFile } from 'node:child_process';
import { tmpdir } from 'node:os';
import { promisify } from 'node:util';
import { CLI } from '../../../testing/command';
import type { TestServer } from '../../../testing/testServer';

/** What the command writes on standard output alone. It throws if the command fails. */
export async function outputOf({ environment }: TestServer, ...args: string[]): Promise<string> {
  const options = { env: { ...environment, TZ: 'UTC' }, cwd: tmpdir() };
  return (await promisify(execFile)(process.execPath, [...CLI, ...args], options)).stdout;
}

/** Reads by RFC 4180, apart from the code that writes. It throws on a line with too many cells or too few. */
export function readCsv(text: string): Record<string, string>[] {
  const lines: string[][] = [[]];
  for (const [, quoted, bare, end] of text.slice(1).matchAll(/(?:"((?:[^"]|"")*)"|([^",\r\n]*))(,|\r\n)/gy)) {
    lines.at(-1)?.push(bare ?? quoted?.replaceAll('""', '"') ?? '');
    if (end !== ',') lines.push([]);
  }
  const [headings = [], ...rows] = lines;
  if (rows.pop()?.length !== 0 || rows.some(({ length }) => length !== headings.length))
    throw new Error(`Not CSV: ${text}`);
  return rows.map((cells) => Object.fromEntries(headings.map((heading, index) => [heading, cells[index] ?? ''])));
}
