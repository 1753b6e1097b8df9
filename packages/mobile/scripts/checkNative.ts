// Checks the native projects as far as that can go without Xcode or the Android
// SDK. It compiles nothing, so it cannot vouch for a platform call.

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkAndroidProject } from './checkNative/androidProject';
import { checkDeclarations } from './checkNative/declarations';
import type { Problems } from './checkNative/files';
import { checkIosProject } from './checkNative/iosProject';
import { checkModules } from './checkNative/modules';
import { checkSyntax } from './checkNative/syntax';
import { checkAutolinking, runCodegen } from './checkNative/tools';

async function report(
  name: string,
  check: () => Problems | Promise<Problems>
): Promise<void> {
  const problems: string[] = [];
  try {
    for (const problem of await check()) problems.push(problem);
  } catch (error) {
    problems.push(error instanceof Error ? error.message : String(error));
  }
  console.log(`${problems.length > 0 ? 'FAIL' : 'ok  '} ${name}`);
  for (const problem of problems) console.log(`       ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

async function main(): Promise<void> {
  const generated = mkdtempSync(join(tmpdir(), 'codegen-'));
  await report('Kotlin, Swift, XML and plists parse', checkSyntax);
  await report('Every library autolinks on both platforms', checkAutolinking);
  await report('Codegen runs, and every spec is implemented', () => {
    runCodegen(generated);
    return checkModules(generated);
  });
  await report('The Android project is whole', checkAndroidProject);
  await report('The Xcode project is whole', checkIosProject);
  await report('Permissions and modes are declared', checkDeclarations);
  rmSync(generated, { recursive: true });
}

void main();
