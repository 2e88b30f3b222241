import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 8_000_000;
const NON_PRODUCTION_PATTERN = /^\/?(dev|test|bench|scripts|server)\/|\.test\.tsx?$/;

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

/** Exports the production entry for iOS and Android, and returns the paths of the two bundles. */
function exportBundles(outputDirectory: string, flags = ''): string[] {
  execSync(`npx expo export --platform ios --platform android --output-dir ${outputDirectory} ${flags}`, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const { fileMetadata } = readJson<{ fileMetadata: Record<string, { bundle: string }> }>(
    path.join(outputDirectory, 'metadata.json'),
  );
  return Object.values(fileMetadata).map(({ bundle }) => path.join(outputDirectory, bundle));
}

function assertWithinSizeLimit(bundlePath: string): void {
  const byteCount = statSync(bundlePath).size;
  console.log(`${bundlePath}: ${(byteCount / 1e6).toFixed(2)} MB`);
  if (byteCount > MAX_BUNDLE_BYTES)
    throw new Error(`${bundlePath} has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
}

function assertProductionSources(bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  if (!sources.includes('/src/App.tsx')) throw new Error(`${bundlePath}.map does not list /src/App.tsx`);
  const foreignSources = sources.filter((source) => NON_PRODUCTION_PATTERN.test(source));
  if (foreignSources.length > 0) throw new Error(`${bundlePath} holds ${foreignSources.join(', ')}`);
}

exportBundles('dist/app').forEach(assertWithinSizeLimit);
// A second export, because a source map takes the debug information out of the bytecode and so shrinks it.
exportBundles('dist/source-maps', '--source-maps --no-bytecode').forEach(assertProductionSources);
