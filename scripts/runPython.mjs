// Runs the Python of server/.venv in server/, with this script's arguments.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const serverDirectory = path.join(import.meta.dirname, '..', 'server');
const pythonPath = path.join(serverDirectory, '.venv', 'bin', 'python');

if (!existsSync(pythonPath)) {
  console.error(
    'server/.venv is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock',
  );
  process.exit(1);
}

const child = spawn(pythonPath, process.argv.slice(2), { cwd: serverDirectory, stdio: 'inherit' });
process.on('SIGINT', () => child.kill('SIGINT'));
process.on('SIGTERM', () => child.kill('SIGTERM'));
child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
