import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { nativeSyntax, offlineFiles, webTwins } from './plugins.js';

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  publicDir: '../map-page/dist/web',
  logLevel: 'warn',
  plugins: [webTwins(), nativeSyntax(), offlineFiles()],
  define: { __DEV__: 'false', global: 'globalThis' },
  resolve: {
    extensions: [
      '.web.js',
      '.web.mjs',
      '.web.ts',
      '.web.tsx',
      '.mjs',
      '.js',
      '.ts',
      '.tsx',
      '.json',
    ],
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      {
        find: /^@sqlite\.org\/sqlite-wasm\/sqlite3\.wasm$/,
        replacement: `${fileURLToPath(import.meta.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'))}?url`,
      },
    ],
  },
  worker: { format: 'es' },
  build: {
    reportCompressedSize: false,
    chunkSizeWarningLimit: 5000,
    rolldownOptions: { checks: { pluginTimings: false, moduleLevelDirective: false } },
  },
});
