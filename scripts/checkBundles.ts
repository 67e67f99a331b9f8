import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'] as const;
// The Hermes compiler's only Linux binary is for x64.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

const platformExportSchema = z.object({
  bundle: z.string(),
  assets: z.array(z.object({ path: z.string(), ext: z.string() })),
});
const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), platformExportSchema),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function exportBundles(): void {
  const cliArguments = [
    'export',
    '--source-maps',
    `--output-dir=${OUTPUT_DIRECTORY}`,
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function readOutputJson(filePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

function assertNoDevModules(bundlePath: string): void {
  const { sources } = sourceMapSchema.parse(readOutputJson(`${bundlePath}.map`));
  // With another path format, the filter below would match nothing and the check would always pass.
  if (!sources.includes('/index.ts')) {
    throw new Error(`Expected /index.ts among the sources of ${bundlePath}`);
  }

  const devModules = sources.filter((source) => source.startsWith('/dev/'));
  if (devModules.length > 0) {
    throw new Error(`${bundlePath} contains modules from dev/: ${devModules.join(', ')}`);
  }
}

function formatTotalSize(filePaths: string[]): string {
  const sizeBytes = filePaths
    .map((filePath) => statSync(path.join(OUTPUT_DIRECTORY, filePath)).size)
    .reduce((total, size) => total + size, 0);
  return `${(sizeBytes / 1_000_000).toFixed(2)} MB`;
}

function checkBundles(): void {
  exportBundles();
  const { fileMetadata } = metadataSchema.parse(readOutputJson('metadata.json'));
  const bundleFormat = CAN_COMPILE_BYTECODE ? 'Hermes bytecode' : 'JavaScript';

  for (const platform of PLATFORMS) {
    const { bundle, assets } = fileMetadata[platform];
    assertNoDevModules(bundle);

    const fontPaths = assets.filter((asset) => asset.ext === 'ttf').map((asset) => asset.path);
    const bundleSize = formatTotalSize([bundle]);
    const fontSize = formatTotalSize(fontPaths);
    console.log(`${platform}: ${bundleFormat} ${bundleSize}, fonts ${fontSize}, no dev/ module`);
  }
}

checkBundles();
