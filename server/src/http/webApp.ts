import path from 'node:path';
import express, { type RequestHandler } from 'express';

/** Serves the built browser app. Every path outside /assets falls back to index.html. */
export function createWebAppHandler(webDirectory: string): RequestHandler {
  const assetOptions = { immutable: true, maxAge: '1y', fallthrough: false };
  return express
    .Router()
    .use('/assets', express.static(path.join(webDirectory, 'assets'), assetOptions))
    .use(express.static(webDirectory))
    .get('/{*path}', (_request, response) => {
      response.sendFile('index.html', { root: webDirectory });
    });
}
