import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { VitePWA, type VitePWAOptions } from 'vite-plugin-pwa';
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

// The service worker lets the app open with no network. It caches no API response.
const serviceWorkerOptions: Partial<VitePWAOptions> = {
  manifest: false,
  injectRegister: 'script-defer',
  workbox: {
    globPatterns: ['**/*.{html,js,css,svg,ttf}', '**/*-{latin,cyrillic}-{wght,500}-*.woff2'],
    maximumFileSizeToCacheInBytes: 5 * 1024 * 1024,
    // A new release applies from the next page load, even while other tabs stay open.
    skipWaiting: true,
    clientsClaim: true,
  },
};

export default defineConfig(({ mode }) => ({
  root: resolvePath('.'),
  base: '/app/',
  publicDir: resolvePath('public'),
  cacheDir: resolvePath('../.cache/vite'),
  plugins: [
    react(),
    subsetIconFont(resolvePath('../src')),
    VitePWA(serviceWorkerOptions),
    compression({ include: /assets\/.+\.(js|css|ttf)$/, algorithms: ['brotli', 'gzip'] }),
  ],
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
    // The content policy allows no data: URL.
    assetsInlineLimit: 0,
    // Uncompressed kB. At this size the gzipped script and fonts approach 800 kB.
    chunkSizeWarningLimit: 2_300,
    // Both warnings come from expo-modules-core code that never runs in a browser.
    rolldownOptions: { ...libraryOptions, checks: { eval: false, shimmedExport: false } },
  },
}));
