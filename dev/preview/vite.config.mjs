import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

// '.web.js' selects the web builds that the UI libraries ship.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

export default defineConfig(({ command }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  define: { global: 'globalThis', __DEV__: String(command === 'serve') },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    // The app is one bundle, as on the phone.
    chunkSizeWarningLimit: 4000,
    // The libraries' 'use client' directives matter only to server rendering.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
}));
