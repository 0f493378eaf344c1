import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { subsetIconFont } from './build/subsetIconFont.ts';

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

// React Native libraries ship their browser implementations as .web.* files.
const SOURCE_EXTENSIONS = ['.mjs', '.js', '.ts', '.jsx', '.tsx'];
const extensions = [
  ...SOURCE_EXTENSIONS.map((extension) => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

// They also publish JSX in .js files, and import names that react-native-web does not export.
const libraryOptions = { moduleTypes: { '.js': 'jsx' }, shimMissingExports: true } as const;

export default defineConfig(({ mode }) => ({
  root: resolvePath('.'),
  base: '/app/',
  publicDir: resolvePath('public'),
  cacheDir: resolvePath('../.cache/vite'),
  plugins: [react(), subsetIconFont(resolvePath('../src'))],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode === 'development'),
    'process.env.EXPO_OS': JSON.stringify('web'),
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { ...libraryOptions, resolve: { extensions } } },
  build: {
    outDir: resolvePath('../dist/web'),
    emptyOutDir: true,
    // Uncompressed kB. At this size the gzipped script and fonts approach 800 kB.
    chunkSizeWarningLimit: 2_300,
    // Both warnings come from expo-modules-core code that never runs in a browser.
    rolldownOptions: { ...libraryOptions, checks: { eval: false, shimmedExport: false } },
  },
}));
