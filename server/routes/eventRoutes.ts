import type { EventService } from '../services/events/eventService';
import type { Api } from './api';

export const mountEventRoutes = (api: Api, events: EventService): void => {
  api.handle('GET /events', ({ userId, query, reply }) => {
    const gone = new AbortController();
    reply.raw.once('close', () => gone.abort());
    return events.poll(userId, query.after, query.waitSeconds, gone.signal);
  });
};
