import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'dist');
const MAX_BUNDLE_BYTES = 8_000_000;
const NON_PRODUCTION_PATTERN = /^\/?(dev|test|bench|scripts|server)\/|\.test\.tsx?$/;

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

/** Fails when an exported Hermes bundle is too large or holds a module that is not for production. */
function checkBundle(platform: string, bundlePath: string): void {
  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB`);
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  }
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  if (!sources.includes('/src/App.tsx'))
    throw new Error(`The ${platform} source map does not list /src/App.tsx`);
  const foreignSources = sources.filter((source) => NON_PRODUCTION_PATTERN.test(source));
  if (foreignSources.length > 0) throw new Error(`The ${platform} bundle holds ${foreignSources.join(', ')}`);
}

const { fileMetadata } = readJson<{ fileMetadata: Record<string, { bundle: string }> }>(
  path.join(OUTPUT_DIRECTORY, 'metadata.json'),
);
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, bundle));
}
