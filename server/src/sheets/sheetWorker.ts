import { parentPort } from 'node:worker_threads';
import { handleSheetRequest, type SheetRequest } from './sheetTasks';

parentPort?.on('message', async (request: SheetRequest) => {
  parentPort?.postMessage(await handleSheetRequest(request));
});
parentPort?.postMessage('ready');
