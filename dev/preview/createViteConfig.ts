import path from 'node:path';
import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';
import { loadEnvironment, LOOPBACK_HOST, ROOT_DIRECTORY } from '../environment';

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/preview');

/** The navigation, safe-area, gesture, icon and SVG packages publish their own `.web.js` files. */
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export function createViteConfig(
  mode: 'development' | 'production',
): InlineConfig {
  const { host, apiPort, previewPort, inboxPort } = loadEnvironment();

  return {
    mode,
    configFile: false,
    root: path.join(ROOT_DIRECTORY, 'dev/preview'),
    cacheDir: path.join(ROOT_DIRECTORY, 'build/vite'),
    clearScreen: false,
    plugins: [react()],
    define: {
      global: 'globalThis',
      __DEV__: mode === 'development',
      'import.meta.env.SERVER_URL': JSON.stringify(`http://${host}:${apiPort}`),
    },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
    build: {
      outDir: OUTPUT_DIRECTORY,
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
    },
    server: {
      // Loopback only, because the proxy exposes sign-in codes.
      host: LOOPBACK_HOST,
      port: previewPort,
      strictPort: true,
      proxy: { '/messages': `http://${LOOPBACK_HOST}:${inboxPort}` },
    },
  };
}
