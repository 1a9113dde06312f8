import type { BasketLine, SelfScanBasket } from '@loyalty/core/api/baskets';
import type { Totals } from '@loyalty/core/api/totals';
import type { StoredBasket } from '../../database/tables/baskets';
import { notFound } from '../../utils/refusal';

export const foundBasket = (row: StoredBasket | undefined): StoredBasket => {
  if (!row) throw notFound('basket_not_found', 'There is no such basket');
  return row;
};

/** A basket as its routes answer, but for what belongs to its exit. `totals` are those of the row's lines. */
export const basketAnswer = (row: StoredBasket, totals: Totals): SelfScanBasket => {
  const special = new Map(
    row.lines.filter(line => line.maxBenefitPct !== 100 || line.minAge || line.labelCode).map(line => [line.id, line])
  );
  const lines = totals.lines.map((line): BasketLine => {
    const stored = special.get(line.id);
    return stored ? { ...line, maxBenefitPct: stored.maxBenefitPct, minAge: stored.minAge, labelCode: stored.labelCode } : line;
  });
  return {
    ...totals,
    lines,
    id: row.id,
    storeId: row.storeId,
    status: row.status,
    createdAt: row.createdAt.toISOString(),
    version: row.version,
    confirmed: false,
    checks: row.lines.some(line => line.minAge) ? ['age'] : [],
  };
};
