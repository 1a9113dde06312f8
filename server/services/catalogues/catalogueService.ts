import type { Catalogue } from '@loyalty/core/api/catalogues';
import { dayOf } from '@loyalty/core/calendar';
import { cataloguesOn } from '../../repositories/catalogueRepository';
import type { Platform } from '../platform';

export class CatalogueService {
  constructor(private readonly platform: Platform) {}

  current(storeId: string | undefined): Promise<Catalogue[]> {
    const { db, clock, settings } = this.platform;
    return db.run(cataloguesOn(dayOf(clock.now(), settings.timeZone), storeId ?? null));
  }
}
