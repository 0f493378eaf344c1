import path from 'node:path';
import express, { type RequestHandler } from 'express';
import servePrecompressed from 'express-static-gzip';
import { setWebAppHeaders } from './securityHeaders';

/** Serves the built browser app. Every path outside /assets falls back to index.html. */
export function createWebAppHandler(webDirectory: string): RequestHandler {
  const serveAssets = servePrecompressed(path.join(webDirectory, 'assets'), {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: { immutable: true, maxAge: '1y', fallthrough: false },
  });
  return express
    .Router()
    .use(setWebAppHeaders)
    .use('/assets', serveAssets)
    .use(express.static(webDirectory))
    .get('/{*path}', (_request, response) => {
      response.sendFile('index.html', { root: webDirectory });
    });
}
