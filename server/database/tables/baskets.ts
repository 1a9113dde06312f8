import type { SelfScanBasket } from '@loyalty/core/api/baskets';
import type { ScannedLine } from '@loyalty/core/basket/lines';
import type { ColumnType } from 'kysely';

/** Everything from Finish on. */
export type BasketExit = Record<string, unknown>;

export interface BasketRow {
  userId: string;
  id: string;
  storeId: string;
  status: SelfScanBasket['status'];
  /** Every write raises it: a scan takes no lock, and relies on it instead. */
  version: number;
  createdAt: Date;
  editedAt: Date;
  lines: readonly ScannedLine[];
  /** See `services/baskets/editLog.ts`. */
  editLog: string;
  /** True until staff clear it, or it moves to the shopper's next basket. */
  spotCheck: boolean;
  exit: BasketExit | null;
}

export interface BasketTables {
  baskets: Omit<BasketRow, 'lines' | 'exit'> & {
    lines: ColumnType<BasketRow['lines'], string, string>;
    exit: ColumnType<BasketRow['exit'], string | null, string | null>;
  };
}
