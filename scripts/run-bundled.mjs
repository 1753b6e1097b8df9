// Runs a TypeScript command as one bundle. The ride commands spend their time in
// small hot functions, which run twice as fast bundled as they do under tsx.

import { createRequire } from 'node:module';
import { compileFunction } from 'node:vm';
import { buildSync } from 'esbuild';

// A reader that has seen enough, such as head, is not a fault.
process.stdout.on('error', error =>
  process.exit(error.code === 'EPIPE' ? undefined : 1)
);

const [entry] = process.argv.splice(2, 1);
const { outputFiles } = buildSync({
  entryPoints: [entry],
  bundle: true,
  platform: 'node',
  write: false,
});
compileFunction(outputFiles[0].text, ['require'])(
  createRequire(import.meta.url)
);
