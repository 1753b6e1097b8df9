// The command behind `npm run packs -- FEEDS_DIR`.

import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { BuildError, placeError } from './buildError';
import { buildPacks } from './buildPacks';
import { readNetworkFacts } from './networkFacts';

const USAGE = 'Usage: npm run packs -- FEEDS_DIR [--out PACKS_DIR]';

/** npm runs scripts from the root, but a path means where it was typed. */
const typedPath = (path: string): string =>
  resolve(process.env.INIT_CWD ?? '', path);

function readArguments(): { feedsDir: string; packsDir: string } {
  try {
    const { values, positionals } = parseArgs({
      options: { out: { type: 'string' } },
      allowPositionals: true,
    });
    if (positionals.length !== 1) throw new Error('name one folder of feeds.');
    return {
      feedsDir: typedPath(positionals[0]),
      packsDir: typedPath(values.out ?? join(__dirname, '../packs')),
    };
  } catch (error) {
    throw placeError(`${USAGE}\npacks`, error);
  }
}

async function main(): Promise<void> {
  const folders = readArguments();
  const packs = await buildPacks({
    ...folders,
    networks: readNetworkFacts(),
    report: console.log,
  });
  const ids = packs.map(pack => pack.network.id);
  console.log(`Wrote ${ids.join(', ')} to ${folders.packsDir}`);
}

main().catch(error => {
  if (!(error instanceof BuildError)) throw error;
  console.error(`${error.message}\nThe packs are unchanged.`);
  process.exitCode = 1;
});
