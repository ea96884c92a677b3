import { spawn, type ChildProcessWithoutNullStreams, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { expect } from '@playwright/test';

import { API_PORT, getLoopbackUrl, ROOT_DIRECTORY } from './settings';

export type ServerProcess = { url: string; stop: () => Promise<void> };

let databaseUrl: Promise<string> | undefined;

/** Runs `python -m tikra` on the suite's database, and returns its standard output. */
export async function runCommand(args: string[], input = ''): Promise<string> {
  databaseUrl ??= runModule(['dev.e2e_server', 'print-database-url', String(API_PORT)]);
  return runModule(['tikra', ...args], input, { ...process.env, DATABASE_URL: await databaseUrl });
}

/** Starts a second server process on the suite's database. */
export function startReplicaServer(port: number): Promise<ServerProcess> {
  return startServer(port, ['serve-replica', String(port), String(API_PORT)]);
}

/** Starts a server on a database of its own that holds the development seed data. */
export function startSeededServer(port: number): Promise<ServerProcess> {
  return startServer(port, ['serve', String(port), '--seed']);
}

async function startServer(port: number, args: string[]): Promise<ServerProcess> {
  const child = spawnModule(['dev.e2e_server', ...args]);
  const closed = once(child, 'close');
  child.stdout.resume();
  child.stderr.pipe(process.stderr);

  const url = getLoopbackUrl(port);
  const stop = async () => {
    child.kill('SIGTERM');
    await closed;
  };
  try {
    await expect(() => fetch(`${url}/health/ready`)).toPass({ intervals: [200], timeout: 60_000 });
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, stop };
}

async function runModule(args: string[], input = '', env = process.env): Promise<string> {
  // A detached process has no terminal, so a password prompt reads standard input.
  const child = spawnModule(args, { env, detached: true });
  child.stdin.end(input);
  const [stdout, stderr] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  if (child.exitCode !== 0) {
    throw new Error(`python -m ${args.join(' ')} exited with code ${child.exitCode}:\n${stderr}`);
  }
  return stdout.trim();
}

function spawnModule(
  args: string[],
  options: Pick<SpawnOptions, 'env' | 'detached'> = {},
): ChildProcessWithoutNullStreams {
  const scriptPath = path.join(ROOT_DIRECTORY, 'scripts', 'runPython.mjs');
  return spawn(process.execPath, [scriptPath, '-m', ...args], options);
}
