import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  build: {
    ssr: true,
    target: 'node20',
    // Inside the workspace, so that Node resolves the server's own versions of its dependencies.
    outDir: 'dist',
    emptyOutDir: true,
    sourcemap: true,
    // Shared chunks stay beside the entry points, because they locate the workers by relative URLs.
    assetsDir: '',
    rolldownOptions: {
      input: {
        main: 'src/main.ts',
        admin: 'src/admin.ts',
        formulaWorker: 'src/services/formulas/formulaWorker.js',
        sheetWorker: 'src/sheets/sheetWorker.ts',
      },
    },
  },
  // The rules workspace is TypeScript source, so Node cannot import it at run time.
  ssr: { noExternal: ['@quadside/rules'] },
});
