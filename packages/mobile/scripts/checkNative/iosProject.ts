// Checks that every iOS source and asset is in the Xcode project's right build
// phase, and that everything the project names exists.

import { readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { project } from 'xcode';
import {
  APP,
  appName,
  captures,
  exists,
  filesIn,
  FONTS,
  IOS,
  NOTICES,
  read,
  readCode,
  readPlist,
} from './files';
import type { Problems } from './files';

interface Info {
  UIAppFonts: string[];
  UILaunchScreen: { UIColorName: string; UIImageName: string };
}

const CATALOGUE = `${IOS}/Images.xcassets`;

/** A plain WAV file's samples follow this much header. */
const WAV_HEADER_BYTES = 44;

const sounds = (): string[] =>
  captures(read(NOTICES), /'(\w+\.wav)'/g).map(name => `${IOS}/${name}`);

/** iOS plays its default tone in place of a file that it cannot read. */
function* checkSilence(): Problems {
  for (const file of sounds().filter(exists)) {
    const bytes = readFileSync(join(APP, file));
    const header = bytes.toString('latin1', 0, WAV_HEADER_BYTES);
    const samples = bytes.subarray(WAV_HEADER_BYTES);
    const isWav = /^RIFF.{4}WAVEfmt .{20}data/s.test(header);
    if (!isWav || samples.length === 0 || samples.some(byte => byte !== 0))
      yield `${file} is not a silent WAV file.`;
  }
}

function* checkPhases(): Problems {
  const { objects } = project(
    join(APP, `${IOS}.xcodeproj/project.pbxproj`)
  ).parseSync().hash.project;
  const pathOf = (buildId: string): string => {
    const file =
      objects.PBXFileReference[objects.PBXBuildFile[buildId]?.fileRef ?? ''];
    return join('ios', file?.path?.replaceAll('"', '') ?? buildId);
  };

  const phases = {
    Sources: filesIn(IOS, /\.(swift|mm?)$/),
    Resources: [
      CATALOGUE,
      `${IOS}/PrivacyInfo.xcprivacy`,
      ...sounds(),
      ...filesIn(FONTS),
    ],
  };
  for (const [phase, needed] of Object.entries(phases)) {
    const built = Object.values(objects[`PBX${phase}BuildPhase`])
      .flatMap(each => each.files ?? [])
      .map(file => pathOf(file.value));
    for (const file of needed)
      if (!built.includes(file)) yield `${file} is not in Xcode's ${phase}.`;
    for (const file of built)
      if (!exists(file)) yield `Xcode builds ${file}, which is missing.`;
  }

  for (const { buildSettings: target } of Object.values(
    objects.XCBuildConfiguration
  ))
    if (target?.PRODUCT_NAME)
      for (const key of ['INFOPLIST_FILE', 'CODE_SIGN_ENTITLEMENTS'])
        if (!exists(`ios/${target[key]}`)) yield `${key} names no file.`;
}

function* checkAssets(): Problems {
  const { UIAppFonts, UILaunchScreen } = readPlist<Info>(`${IOS}/Info.plist`);
  for (const font of filesIn(FONTS, /\.ttf$/))
    if (!UIAppFonts?.includes(basename(font)))
      yield `${font} is not in UIAppFonts.`;

  const named = [
    'AppIcon.appiconset',
    `${UILaunchScreen?.UIColorName}.colorset`,
    `${UILaunchScreen?.UIImageName}.imageset`,
  ].map(set => join(CATALOGUE, set, 'Contents.json'));
  const images = filesIn(CATALOGUE, /\.json$/).flatMap(file =>
    (JSON.parse(read(file)).images ?? []).map((image: { filename: string }) =>
      join(dirname(file), image.filename)
    )
  );
  for (const file of [...named, ...images])
    if (!exists(file)) yield `${file} is missing.`;
}

export function* checkIosProject(): Problems {
  yield* checkPhases();
  yield* checkAssets();
  yield* checkSilence();

  const swift = filesIn(IOS, /\.swift$/)
    .map(readCode)
    .join();
  const info = read(`${IOS}/Info.plist`);
  const [scene] = captures(info, /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g);
  if (!swift.includes(`class ${scene}:`))
    yield 'Info.plist names no scene delegate that exists.';
  if (!swift.includes(`withModuleName: "${appName()}"`))
    yield `Nothing on iOS starts ${appName()}, which index.js registers.`;
}
