// Where the native projects are, and reading their files.

import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import type { Element } from '@xmldom/xmldom';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parse } from 'plist';

/** What a check finds wrong, a sentence each. */
export type Problems = Iterable<string>;

export const APP = resolve(__dirname, '../..');

// Every other path is relative to APP, unless it is absolute.
export const ANDROID = 'android/app/src/main';
export const MANIFEST = `${ANDROID}/AndroidManifest.xml`;
export const IOS = 'ios/SubwayStopAlarm';
export const FONTS = 'src/assets/fonts';
export const NOTICES = 'src/services/notices.ts';

export const exists = (path: string): boolean => existsSync(resolve(APP, path));

export const read = (path: string): string =>
  readFileSync(resolve(APP, path), 'utf8');

/** Source without its comments, so that commented-out code does not count. */
export const readCode = (path: string): string =>
  read(path).replace(/\/\*[\s\S]*?\*\/|(^|\s)\/\/.*/g, '');

export function filesIn(folder: string, name = /./): string[] {
  return readdirSync(resolve(APP, folder), { recursive: true })
    .map(file => join(folder, String(file)))
    .filter(file => name.test(file) && statSync(resolve(APP, file)).isFile())
    .sort();
}

/** The first group of every match. */
export const captures = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(match => match[1]);

/** A file's elements with a tag. Throws if it is not well formed. */
export function elements(path: string, tag: string): Element[] {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const document = parser.parseFromString(read(path), 'text/xml');
  return [...document.getElementsByTagName(tag)];
}

export const nameOf = (element: Element): string =>
  element.getAttribute('android:name') ?? '';

export const readPlist = <Shape>(path: string): Partial<Shape> =>
  parse(read(path)) as Partial<Shape>;

export const appName = (): string => JSON.parse(read('app.json')).name;
