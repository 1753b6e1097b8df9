// Holds our Kotlin and Objective-C++ modules against the interfaces that codegen
// made from specs/: each is registered, has every method and sends every event.

import { basename, join } from 'node:path';
import { ANDROID, captures, filesIn, IOS, read, readCode } from './files';
import type { Problems } from './files';

interface CodegenConfig {
  name: string;
  ios: { modulesProvider: Record<string, string> };
}

const KOTLIN_TYPES: Record<string, string> = {
  double: 'Double',
  boolean: 'Boolean',
};

/** Such as "sleep(Double)", from each match's name and parameter list. */
function signatures(code: string, method: RegExp, type: RegExp): string[] {
  return [...code.matchAll(method)].map(([, name, parameters]) => {
    const types = captures(parameters, type);
    return `${name}(${types.map(each => KOTLIN_TYPES[each] ?? each).join(', ')})`;
  });
}

/** Objective-C methods with their types, and no spaces. */
const selectors = (code: string): string[] =>
  captures(code, /^- (\([^{;]+)/gm).map(method =>
    method.replace(/(:\([^)]*\))\w+/g, '$1').replace(/\s/g, '')
  );

function* unsent(events: string[], code: string, file: string): Problems {
  for (const event of events)
    if (!code.includes(event)) yield `${file} never calls ${event}.`;
}

function* checkKotlin(spec: string, java: string): Problems {
  const sources = filesIn(ANDROID, /\.kt$/);
  const file = sources.find(each =>
    new RegExp(`:\\s*${spec}\\(`).test(readCode(each))
  );
  if (!file) return yield `No Kotlin class extends ${spec}.`;
  const code = readCode(file);

  const have = signatures(code, /override fun (\w+)\(([^)]*)/g, /: (\w+)/g);
  const need = signatures(java, /abstract \w+ (\w+)\(([^)]*)/g, /(\w+) \w+/g);
  for (const method of need)
    if (!have.includes(method)) yield `${file} lacks ${method}.`;
  yield* unsent(captures(java, /void (emit\w+)/g), code, file);

  const entry = `${spec}.NAME to ::${basename(file, '.kt')}`;
  if (!sources.some(each => readCode(each).includes(entry)))
    yield `StopAlarmPackage does not register ${spec}.`;
}

/** A method that forwards to Swift is implemented only if Swift exposes the callee. */
function* checkForwarding(code: string, file: string): Problems {
  const swift = filesIn(IOS, /\.swift$/).map(readCode);
  const calls = code.matchAll(/\[(StopAlarm\w+)(?:\.shared)?\s+(\w+)(:?)/g);
  for (const [, owner, method, colon] of calls) {
    const source = swift.find(each => each.includes(`@objc(${owner})`)) ?? '';
    const exposed = colon
      ? `@objc\\(${method}:`
      : `@objc public (static )?func ${method}\\(\\)`;
    if (!new RegExp(exposed).test(source))
      yield `${file} calls ${owner}'s ${method}, which Swift does not expose.`;
  }
}

function* checkObjC(spec: string, header: string, className = ''): Problems {
  const file = filesIn(IOS, /\.mm$/).find(each =>
    readCode(each).includes(`@interface ${className} : ${spec}Base`)
  );
  if (!file) return yield `No class in modulesProvider extends ${spec}Base.`;
  const code = readCode(file);
  const part = (opening: string): string =>
    header.slice(header.indexOf(opening)).split('@end')[0];

  const have = selectors(code);
  for (const method of selectors(part(`@protocol ${spec} `)))
    if (!have.includes(method)) yield `${file} lacks ${method}.`;
  const events = captures(part(`@interface ${spec}Base`), /\)(emit\w+)/g);
  yield* unsent(events, code, file);
  yield* checkForwarding(code, file);
  if (!code.includes(`${spec}JSI>`)) yield `${file} never makes ${spec}JSI.`;
}

export function* checkModules(generated: string): Problems {
  const config: CodegenConfig = JSON.parse(read('package.json')).codegenConfig;
  const output = (platform: string, name: string): string =>
    read(filesIn(join(generated, platform), new RegExp(`/${name}$`))[0]);
  const header = output('ios', `${config.name}.h`);

  for (const file of filesIn('specs', /Native\w+\.ts$/)) {
    const spec = `${basename(file, '.ts')}Spec`;
    const java = output('android', `${spec}.java`);
    yield* checkKotlin(spec, java);
    // Codegen leaves a spec named ...Android out of iOS.
    if (!header.includes(`@protocol ${spec} `)) continue;
    const [name] = captures(java, /NAME = "(\w+)"/g);
    yield* checkObjC(spec, header, config.ios.modulesProvider[name]);
  }

  const [application] = filesIn(ANDROID, /MainApplication\.kt$/);
  if (!readCode(application).includes('add(StopAlarmPackage())'))
    yield `${application} does not add StopAlarmPackage.`;
}
