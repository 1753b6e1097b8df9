// Builds everything that needs no SDK into dist/: each phone's release bundle,
// compiled for Hermes, and the static preview.

import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { dirname, join, relative, resolve } from 'node:path';
import { strayModules } from './strayModules';

const MOBILE = resolve(__dirname, '..');
const DIST = join(MOBILE, 'dist');

const BUNDLES = { android: 'index.android.bundle', ios: 'main.jsbundle' };

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const inPackage = (name: string, path: string): string =>
  join(dirname(require.resolve(`${name}/package.json`)), path);

/** Shows a tool's output only when it fails. */
function run(program: string, args: string[]): void {
  execFileSync(program, args, { cwd: MOBILE, stdio: 'pipe' });
}

function buildPhone(platform: string, name: string): void {
  const hermesc = HERMESC[process.platform];
  if (!hermesc) throw new Error(`hermesc does not run on ${process.platform}.`);
  const folder = join(DIST, platform);
  const script = join(folder, 'index.js');
  const sourceMap = `${script}.map`;
  const bytecode = join(folder, name);
  mkdirSync(folder, { recursive: true });

  console.log(`Bundling for ${platform}…`);
  run(process.execPath, [
    inPackage('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${folder}`,
  ]);
  const { sources } = JSON.parse(readFileSync(sourceMap, 'utf8'));
  const strays = strayModules(
    sources.map((source: string) => relative(join(MOBILE, '../..'), source))
  );
  if (strays.length)
    throw new Error(
      `The ${platform} bundle holds development code:\n  ${strays.join('\n  ')}`
    );

  run(inPackage('hermes-compiler', `hermesc/${hermesc}`), [
    ...['-O', '-w', '-emit-binary'],
    ...['-out', bytecode, script],
  ]);
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`  dist/${platform}/${name}: ${megabytes} MB of bytecode`);
}

try {
  rmSync(DIST, { recursive: true, force: true });
  for (const [platform, name] of Object.entries(BUNDLES))
    buildPhone(platform, name);
  console.log('Building the preview…');
  run(process.execPath, [inPackage('vite', 'bin/vite.js'), 'build']);
  console.log('  dist/preview: serve it from any folder');
} catch (error) {
  const { message, stdout = '' } = error as Error & { stdout?: Buffer };
  console.error(`${stdout}${message}`);
  process.exitCode = 1;
}
