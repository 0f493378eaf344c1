import { once } from 'node:events';
import type { Server } from 'node:http';
import { SECOND_MS } from '@quadside/rules/common/durations';
import express from 'express';
import { Registry } from 'prom-client';
import type { ServerServices } from '../context';
import { createMetrics, type Metrics } from './metrics';

/** One HTTP request or socket event. No field holds text that a client chose. */
interface CompletedRequest {
  requestId: string;
  /** The HTTP method, or `SOCKET`. */
  method: string;
  /** The route's path pattern or the event's name. */
  route: string;
  status: number;
  durationMs: number;
}

export type RecordRequest = (request: CompletedRequest) => void;

interface Monitoring {
  recordRequest: RecordRequest;
  stop(): void;
}

export const UNMATCHED_ROUTE = 'unmatched';

async function startMetricsListener(metrics: Metrics, port: number, host: string): Promise<Server> {
  const listener = express()
    .get('/metrics', async (_request, response) => {
      response.type(Registry.PROMETHEUS_CONTENT_TYPE).send(await metrics.renderMetrics());
    })
    .listen(port, host);
  await once(listener, 'listening');
  return listener;
}

/** Logs each request. With METRICS_PORT, also measures it and serves /metrics on that port. */
export async function startMonitoring(services: ServerServices): Promise<Monitoring> {
  const { METRICS_PORT, METRICS_HOST } = services.settings;
  const logRequest: RecordRequest = (request) => services.logger.info(request, 'Request completed');
  if (METRICS_PORT === undefined) return { recordRequest: logRequest, stop: () => undefined };

  const metrics = createMetrics(services);
  const listener = await startMetricsListener(metrics, METRICS_PORT, METRICS_HOST);
  return {
    recordRequest(request) {
      const { method, route, status, durationMs } = request;
      metrics.requestDuration.observe({ method, route, status }, durationMs / SECOND_MS);
      logRequest(request);
    },
    stop: () => listener.close().closeAllConnections(),
  };
}
