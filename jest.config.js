// Runs the plain TypeScript packages on Node, and the app under React Native's
// own preset.

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'core',
      testMatch: [
        '<rootDir>/packages/{engine,simulator,timetables}/**/*.test.ts',
      ],
      transform: {
        '\\.ts$': ['babel-jest', { presets: ['@react-native/babel-preset'] }],
      },
    },
    '<rootDir>/packages/mobile',
  ],
};
