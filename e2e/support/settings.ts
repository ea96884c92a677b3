import { tmpdir } from 'node:os';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '..', '..');

/** Every port, database name and output directory derives from it, so runs can be concurrent. */
export const API_PORT = Number(process.env.E2E_PORT ?? 8200);
export const APP_PORT = API_PORT + 1;

export const API_URL = getLoopbackUrl(API_PORT);
export const APP_URL = getLoopbackUrl(APP_PORT);

export const CACHE_DIRECTORY = path.join(tmpdir(), `tikra-e2e-${API_PORT}`);

export function getLoopbackUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}

/** Returns the ports of the additional servers that the worker with `parallelIndex` can start. */
export function getWorkerPorts(parallelIndex: number): { replica: number; seeded: number } {
  const firstPort = APP_PORT + 1 + parallelIndex * 2;
  return { replica: firstPort, seeded: firstPort + 1 };
}
