import { strayModules } from './strayModules';

it('picks out preview, simulator and test code, and nothing else', () => {
  const strays = [
    'packages/simulator/src/ports/localPhone.ts',
    'packages\\mobile\\web\\player.ts',
    'packages/mobile/src/components/Toggle.web.tsx',
    'packages/mobile/src/testing/renderApp.tsx',
    'node_modules/react-native-web/dist/index.js',
  ];
  const shipped = [
    'packages/engine/src/ports.ts',
    'packages/mobile/src/helpers/webOnly.ts',
    'node_modules/react-native/index.js',
  ];
  expect(strayModules([...shipped, ...strays])).toEqual(strays);
});
