// The little of the xcode package that the checks use. It ships no types.

declare module 'xcode' {
  export interface PbxObject {
    path?: string;
    fileRef?: string;
    files?: { value: string }[];
    buildSettings?: Record<string, string>;
  }

  interface Parsed {
    hash: { project: { objects: Record<string, Record<string, PbxObject>> } };
  }

  export function project(path: string): { parseSync(): Parsed };
}
