// Builds the static preview and serves it from a sub-folder on a free loopback
// port, so every test also shows that the build runs from any folder.

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, preview } from 'vite';

const FOLDER = 'some/folder/';

export default async function serve() {
  const root = await mkdtemp(join(tmpdir(), 'stop-alarm-'));
  await build({
    configFile: fileURLToPath(
      new URL('../../vite.config.mjs', import.meta.url)
    ),
    logLevel: 'warn',
    build: { outDir: join(root, FOLDER) },
  });
  const server = await preview({
    configFile: false,
    appType: 'mpa',
    build: { outDir: root },
    preview: { host: '127.0.0.1', port: 0 },
  });
  process.env.PREVIEW_URL = server.resolvedUrls.local[0] + FOLDER;

  return async () => {
    await server.close();
    await rm(root, { recursive: true });
  };
}
