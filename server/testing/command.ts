import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

type Environment = Record<string, string | undefined>;

/** Node's arguments for running a TypeScript file of this project from any folder. */
export function fromSource(file: string): string[] {
  return ['--import', pathToFileURL(resolve('node_modules/tsx/dist/loader.mjs')).href, resolve(file)];
}

export const CLI = fromSource('server/commands/cli.ts');

export type NodeProcess = {
  child: ChildProcess;
  /** All that it has printed so far, on either stream. */
  output(): string;
  /** Waits for a match in the output, and gives its first group. */
  printed(pattern: RegExp): Promise<string>;
  /** The exit code, or null after a kill. */
  exited: Promise<number | null>;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
};

/** It sees only `environment`, and runs outside the checkout, so a developer's own settings never reach it. */
export function startNode(args: string[], environment: Environment, cwd: string = tmpdir()): NodeProcess {
  const child = spawn(process.execPath, args, { cwd, env: environment, stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      output += text;
      child.emit('output');
    });
  }
  const exited = once(child, 'close').then(([code]) => code as number | null);

  return {
    child,
    exited,
    output: () => output,
    async printed(pattern) {
      for (let hasExited = false; ; ) {
        const match = pattern.exec(output);
        if (match) return match[1] ?? match[0];
        if (hasExited) throw new Error(`The process ended without printing ${pattern}:\n${output}`);
        hasExited = await Promise.race([once(child, 'output').then(() => false), exited.then(() => true)]);
      }
    },
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

export async function runCommand(
  args: string[],
  environment: Environment,
  cli: string[] = CLI,
): Promise<{ code: number | null; output: string }> {
  const command = startNode([...cli, ...args], environment);
  return { code: await command.exited, output: command.output() };
}

/** `serve` in a process of its own, on a free port. */
export async function startServe(
  environment: Environment,
  cli: string[] = CLI,
): Promise<NodeProcess & { url: string }> {
  const server = startNode([...cli, 'serve'], { PORT: '0', ...environment });
  return { ...server, url: await server.printed(/^Food Waste Rewards .* at (\S+)\n/m) };
}
