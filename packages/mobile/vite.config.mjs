// Serves and builds the browser preview: the app's own screens through
// react-native-web, with no part of it in a phone bundle.

import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('web', import.meta.url)),
  // Relative addresses, so that the build runs from any folder.
  base: './',
  define: { global: 'globalThis', __DEV__: String(mode !== 'production') },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  server: {
    host: '127.0.0.1',
    port: Number(process.env.PORT || 5173),
    // A port that was asked for is the only one worth serving on.
    strictPort: Boolean(process.env.PORT),
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    outDir: '../dist/preview',
    emptyOutDir: true,
    // The six timetable packs are most of the bundle.
    chunkSizeWarningLimit: 2500,
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
}));
