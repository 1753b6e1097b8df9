// Compiles the app and the workspace packages it imports.

module.exports = { presets: ['module:@react-native/babel-preset'] };
