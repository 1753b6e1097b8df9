// Runs React Native's own codegen and autolinking, as Gradle and CocoaPods would.

import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { APP, exists, read } from './files';
import type { Problems } from './files';

const PLATFORMS = ['android', 'ios'];

export function packageFolder(name: string): string {
  const folder = require.resolve
    .paths(name)
    ?.map(modules => join(modules, name))
    .find(exists);
  if (!folder) throw new Error(`${name} is not installed.`);
  return folder;
}

function run(script: string, ...args: string[]): string {
  const path = join(packageFolder('react-native'), script);
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [path, ...args],
    { cwd: APP, encoding: 'utf8' }
  );
  if (status !== 0) throw new Error(`${script} failed:\n${stdout}${stderr}`);
  return stdout;
}

export function runCodegen(folder: string): void {
  for (const platform of PLATFORMS)
    run(
      'scripts/generate-codegen-artifacts.js',
      ...['-p', '.', '-t', platform, '-o', join(folder, platform)]
    );
}

const isNative = (name: string): boolean =>
  name !== 'react-native' &&
  readdirSync(packageFolder(name)).some(file => file.endsWith('.podspec'));

export function* checkAutolinking(): Problems {
  const { project, dependencies } = JSON.parse(run('cli.js', 'config'));
  const declared = Object.keys(JSON.parse(read('package.json')).dependencies);
  for (const platform of PLATFORMS) {
    if (!project[platform]) yield `No ${platform} project was found.`;
    for (const name of declared.filter(isNative))
      if (!dependencies[name]?.platforms[platform])
        yield `${name} does not link on ${platform}.`;
  }
}
