import { expect, test } from 'vitest';
import { parseDotEnv } from './dotEnv';

test.each([
  'MODE=live\nKEY="a#b"',
  "\ufeffMODE = live \r\nKEY='a#b'\r\n",
  ' \n\t\nMODE=live # for real\n  # the key\nexport KEY="a#b"',
])('%j gives both settings', (text) => {
  expect(parseDotEnv(text)).toEqual({ MODE: 'live', KEY: 'a#b' });
});

test.each([
  ['PORT=1\nMODE live', 'Line 2 of .env is neither'],
  ['KEY=a#b', 'Put the value in quotes'],
  [Buffer.from('\ufeffMODE=live', 'utf16le').toString(), 'Save the file as UTF-8'],
])('%j is refused: %s', (text, message) => {
  expect(() => parseDotEnv(text)).toThrow(message);
});
