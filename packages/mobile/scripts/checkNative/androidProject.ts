// Checks that everything the Android project names exists, and that every
// component it has is in the manifest.

import { basename, dirname, join, parse } from 'node:path';
import {
  ANDROID,
  appName,
  captures,
  elements,
  exists,
  filesIn,
  FONTS,
  MANIFEST,
  nameOf,
  NOTICES,
  read,
  readCode,
} from './files';
import type { Problems } from './files';
import { packageFolder } from './tools';

const SOURCES = `${ANDROID}/java/app/subwaystopalarm`;
const GRADLE_FILES = [
  'android/settings.gradle',
  'android/build.gradle',
  'android/app/build.gradle',
];
const COMPONENT = /\)?\s:\s*(Application|\w*Activity|\w*Service|\w*Receiver)\(/;

/** Names that Kotlin needs no import for. */
const KOTLIN_NAMES = [
  ...['Any', 'Boolean', 'Double', 'Float', 'Int', 'Long', 'String', 'Unit'],
  ...['Array', 'List', 'LongArray', 'Map', 'Set', 'Suppress', 'Void'],
];

function* checkComponents(sources: string[]): Problems {
  const declared = ['application', 'activity', 'service', 'receiver']
    .flatMap(tag => elements(MANIFEST, tag))
    .map(element => `${SOURCES}${nameOf(element).replaceAll('.', '/')}.kt`);
  for (const file of declared)
    if (!exists(file)) yield `The manifest names ${file}, which is missing.`;
  for (const file of sources)
    if (COMPONENT.test(readCode(file)) && !declared.includes(file))
      yield `${file} is not in the manifest.`;
}

/** Imports from the app and from React Native, whose sources are at hand. */
function* checkImports(sources: string[]): Problems {
  const roots = [
    `${ANDROID}/java`,
    join(packageFolder('react-native'), 'ReactAndroid/src/main/java'),
  ];
  const generated =
    /\.(R|PackageList|ReactNativeApplicationEntryPoint|\w+Spec)$/;
  const known = /^import ((?:app|com\.facebook)\.[a-z.]+[A-Z]\w*)/gm;
  for (const file of sources)
    for (const name of captures(read(file), known)) {
      const paths = roots.map(root => join(root, name.replaceAll('.', '/')));
      const found = paths.some(path =>
        ['.kt', '.java'].some(ending => exists(path + ending))
      );
      if (!found && !generated.test(name))
        yield `${file} imports ${name}, which is missing.`;
    }
}

/** Catches a lost import, and a lost file that its own package still uses. */
function* checkNames(sources: string[]): Problems {
  const declaration = /\b(?:class|interface|object) ([A-Z]\w*)/g;
  // Not constants, which a class can inherit from the platform.
  const use = /(?<![.\w])([A-Z]+[a-z]\w*|R\b)/g;
  for (const file of sources) {
    const code = readCode(file).replace(/"[^"\n]*"/g, '');
    const known = [
      ...KOTLIN_NAMES,
      ...captures(code, /^import [\w.]+\.(\w+)/gm),
      ...sources
        .filter(other => dirname(other) === dirname(file))
        .flatMap(other => captures(readCode(other), declaration)),
    ];
    for (const name of new Set(captures(code, use)))
      if (!known.includes(name))
        yield `${file} uses ${name}, which is not imported or in its package.`;
  }
}

function* checkResources(sources: string[]): Problems {
  const files = filesIn(`${ANDROID}/res`, /\.xml$/);
  // Only plain values count, since a night-only one is missing by day.
  const defined = files.flatMap(file => {
    const folder = basename(dirname(file));
    if (folder !== 'values')
      return `${folder.split('-')[0]}/${parse(file).name}`;
    return elements(file, '*').map(
      value => `${value.tagName}/${value.getAttribute('name')}`
    );
  });
  const used = [
    ...[MANIFEST, ...files].flatMap(file =>
      // AppCompat supplies the abc_ ones.
      captures(read(file), /[">]@(\w+\/(?!abc_)\w+)/g)
    ),
    ...sources
      .flatMap(file => captures(readCode(file), /\bR\.(\w+\.\w+)/g))
      .map(name => name.replace('.', '/')),
    ...captures(read(NOTICES), /smallIcon: '(\w+)'/g).map(
      icon => `drawable/${icon}`
    ),
  ];
  for (const name of new Set(used))
    if (!defined.includes(name)) yield `The resource ${name} is missing.`;
}

function* checkGradle(): Problems {
  for (const file of GRADLE_FILES)
    for (const path of captures(read(file), /["'](\.\.\/[^"']+)/g))
      if (!exists(join(dirname(file), path)))
        yield `${file} names ${path}, which is missing.`;
  if (!readCode('android/app/build.gradle').includes(FONTS))
    yield `android/app/build.gradle does not copy ${FONTS}.`;
}

export function* checkAndroidProject(): Problems {
  const sources = filesIn(SOURCES, /\.kt$/);
  yield* checkComponents(sources);
  yield* checkImports(sources);
  yield* checkNames(sources);
  yield* checkResources(sources);
  yield* checkGradle();

  const [task] = captures(read('index.js'), /HeadlessTask\('(\w+)'/g);
  for (const name of [appName(), task])
    if (!sources.some(file => readCode(file).includes(`= "${name}"`)))
      yield `Nothing on Android starts ${name}, which index.js registers.`;
}
