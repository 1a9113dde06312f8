import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { SECOND_MS } from '../utils/clock';

interface Levels {
  queuedRequests(): number;
  waitingShoppers(): number;
}

/** Labelled by the route's pattern, never its address, which can hold a card number. */
export const collectMetrics = (app: FastifyInstance, levels: Levels): Registry => {
  const register = new Registry();
  const registers = [register];
  const gauge = (name: string, help: string, read: () => number): void => {
    const metric: Gauge = new Gauge({ name, help, registers, collect: () => metric.set(read()) });
  };
  collectDefaultMetrics({ register });
  gauge('loyalty_queued_requests', 'Requests waiting for a database connection', levels.queuedRequests);
  gauge('loyalty_waiting_shoppers', 'Shoppers with a long poll open', levels.waitingShoppers);

  const durations = new Histogram({
    name: 'loyalty_request_seconds',
    help: 'Time to answer, by route and status',
    labelNames: ['route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 5, 30],
    registers,
  });
  app.addHook('onResponse', (request, reply, done) => {
    durations.observe({ route: request.routeKey ?? 'other', status: reply.statusCode }, reply.elapsedTime / SECOND_MS);
    done();
  });
  return register;
};
