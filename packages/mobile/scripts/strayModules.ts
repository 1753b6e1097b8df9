// Tells which of a phone bundle's modules have no business on a phone.

const DEVELOPMENT_ONLY = [
  /^packages\/(simulator|mobile\/(web|browser-tests))\//,
  /^packages\/.*(\/testing\/|\.(web|test)\.tsx?$)/,
  /node_modules\/(react-native-web|react-dom|@stop-alarm\/simulator)\//,
];

/** Paths are relative to the repository's root. */
export const strayModules = (paths: string[]): string[] =>
  paths.filter(path =>
    DEVELOPMENT_ONLY.some(pattern => pattern.test(path.replaceAll('\\', '/')))
  );
