// JavaScript, because Node 20 cannot start a worker thread from TypeScript source.
import { register } from 'tsx/esm/api';

register();
await import('../server/src/sheets/sheetWorker.ts');
