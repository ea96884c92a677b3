// Exports the iOS and Android production bundles, then checks their modules and sizes.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';
const MAX_BYTECODE_BYTES = 4_000_000;

function exportBundles() {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    process.execPath,
    [expoCli, 'export', ...platformOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    {
      env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(platform) {
  const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { size } = statSync(bundlePath);
  const { sources } = readJson(`${bundlePath}.map`);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, ${sources.length} modules`);

  if (!sources.includes('/src/App.tsx')) {
    throw new Error(
      `The ${platform} source map lacks /src/App.tsx, so its paths cannot be checked`,
    );
  }
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains modules of dev/: ${devSources.join(', ')}`);
  }
  if (size >= MAX_BYTECODE_BYTES) {
    throw new Error(`The ${platform} bytecode must be < ${MAX_BYTECODE_BYTES} bytes, got ${size}`);
  }
}

exportBundles();
PLATFORMS.forEach(checkBundle);
