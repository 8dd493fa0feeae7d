import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Runs one of Expo's commands with no calls to Expo's servers. A failure's message includes what it printed. */
export async function runExpoTool(tool: 'cli' | 'autolinking', args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [require.resolve(`expo/bin/${tool}`), ...args], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    maxBuffer: 64 * 1024 * 1024,
  });
  return stdout;
}
