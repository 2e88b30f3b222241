import { cpSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

const sourceDirectory = path.join(__dirname, '..', 'server');
const outputDirectory = path.resolve(process.argv[2] ?? path.join('dist', 'server'));

buildSync({
  entryPoints: [path.join(sourceDirectory, 'main.ts')],
  outfile: path.join(outputDirectory, 'main.cjs'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  logLevel: 'info',
});
cpSync(path.join(sourceDirectory, 'migrations'), path.join(outputDirectory, 'migrations'), {
  recursive: true,
});
