import type { ServerServices } from '../server/src/context';
import { createServices } from '../server/src/createServices';
import type { Settings } from '../server/src/settings';
import { createSheetProcessor } from '../server/src/sheets/sheetProcessor';

const SHEET_WORKER_URL = new URL('sheetWorker.js', import.meta.url);

/** The services of a server that runs from source, and therefore has no built sheet worker. */
export function createSourceServices(
  settings: Settings,
  logger?: ServerServices['logger'],
): ServerServices {
  const services = createServices(settings, logger);
  return { ...services, sheetProcessor: createSheetProcessor(services.logger, SHEET_WORKER_URL) };
}
