import type { Catalogue } from '@loyalty/core/api/catalogues';
import { cataloguesOn } from '../../repositories/catalogueRepository';
import { type Platform, todayOf } from '../platform';

export class CatalogueService {
  constructor(private readonly platform: Platform) {}

  current(storeId: string | undefined): Promise<Catalogue[]> {
    return this.platform.db.run(cataloguesOn(todayOf(this.platform), storeId ?? null));
  }
}
