import type { Database } from '../database/database';
import type { Clock } from '../utils/clock';
import type { Log } from '../utils/log';
import type { Settings } from '../utils/settings';
import type { EventService } from './events/eventService';

/** What every domain is handed. */
export interface Platform {
  readonly db: Database;
  readonly clock: Clock;
  readonly settings: Settings;
  readonly log: Log;
  readonly events: EventService;
}
