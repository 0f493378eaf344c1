import { SECOND_MS } from '@quadside/rules/common/durations';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { ServerServices } from '../context';
import { defineStatement } from '../db/statements';

const DURATION_BUCKETS_SECONDS = [0.005, 0.025, 0.1, 0.25, 1, 5, 15];
const POOL_STATES = ['using', 'available', 'waiting'] as const;

type PoolCounts = Record<(typeof POOL_STATES)[number], number>;

const queueStatement = defineStatement<{ due: number; failing: number; oldestMail: Date | null }>(`
  SELECT count(*) FILTER (WHERE run_at <= now() AND locked_at IS NULL)::int AS due,
    count(*) FILTER (WHERE last_error IS NOT NULL)::int AS failing,
    (SELECT min(created_at) FROM queued_mails) AS "oldestMail"
  FROM graphile_worker.jobs`);

export interface Metrics {
  requestDuration: Histogram<'method' | 'route' | 'status'>;
  /** Resolves to the current values in Prometheus's text format. */
  renderMetrics(): Promise<string>;
}

export function createMetrics({ db, clock, logger, socketServer }: ServerServices): Metrics {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  function createGauge(name: string, help: string, labelNames: string[] = []): Gauge {
    return new Gauge({ name, help, labelNames, registers: [registry] });
  }

  const sockets = createGauge('quadside_sockets_connected', 'Sockets open on this process');
  const connections = createGauge(
    'quadside_database_connections',
    'Pooled connections in use and available, and callers waiting for one',
    ['state'],
  );
  const jobs = createGauge('quadside_jobs', 'Queued jobs of all processes', ['state']);
  const mailAge = createGauge(
    'quadside_oldest_queued_mail_age_seconds',
    'Age of the oldest mail that SMTP has not accepted, or 0',
  );

  // A scrape must succeed while the database is down, so the queue gauges are NaN then.
  async function updateQueueGauges(): Promise<void> {
    const [queue] = await db.runStatement(queueStatement, []).catch((error: unknown) => {
      logger.warn({ err: error }, 'Queue metrics are unavailable');
      return [];
    });
    const now = clock.getCurrentTime();
    jobs.set({ state: 'due' }, queue?.due ?? NaN);
    jobs.set({ state: 'failing' }, queue?.failing ?? NaN);
    mailAge.set(queue ? (now.getTime() - (queue.oldestMail ?? now).getTime()) / SECOND_MS : NaN);
  }

  return {
    requestDuration: new Histogram({
      name: 'quadside_request_duration_seconds',
      help: 'Duration of HTTP requests and socket events',
      labelNames: ['method', 'route', 'status'],
      buckets: DURATION_BUCKETS_SECONDS,
      registers: [registry],
    }),
    async renderMetrics() {
      sockets.set(socketServer.sockets.sockets.size);
      // Sequelize's types omit the pool.
      const { pool } = db.sequelize.connectionManager as unknown as { pool: PoolCounts };
      for (const state of POOL_STATES) connections.set({ state }, pool[state]);
      await updateQueueGauges();
      return registry.metrics();
    },
  };
}
