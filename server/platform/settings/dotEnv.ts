import { existsSync, readFileSync } from 'node:fs';
import { parse } from 'dotenv';
import { OperatorError } from '../operatorError';

/** What the parser would pass over in silence. A lost `MODE=live` would make the new database a trial for good. */
function problemWith(line: string): string | undefined {
  if (line.includes('\0')) return 'is not UTF-8. Save the file as UTF-8';
  if (/^\s*(#|$)/.test(line)) return undefined;
  const value = /^\s*(?:export\s+)?\w+\s*=\s*(.*)/.exec(line)?.[1];
  if (value === undefined) return 'is neither NAME=value nor a comment';
  return /^[^'"`#][^#]*(?<!\s)#/.test(value) ? 'has a # in its value. Put the value in quotes' : undefined;
}

export function parseDotEnv(text: string): Record<string, string> {
  text.split(/\r\n?|\n/).forEach((line, index) => {
    const problem = problemWith(line);
    if (problem) throw new OperatorError(`Line ${index + 1} of .env ${problem}.`);
  });
  return parse(text);
}

/** Fills in what the environment leaves unset or blank. The AWS SDK reads its variables from there too. */
export function loadDotEnv(): void {
  if (!existsSync('.env')) return;
  for (const [name, value] of Object.entries(parseDotEnv(readFileSync('.env', 'utf8')))) process.env[name] ||= value;
}
