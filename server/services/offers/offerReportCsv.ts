import type { OfferResult } from '@loyalty/core/api/offers';
import { plainEuros } from '@loyalty/core/money';
import { withoutFormulas } from '../../utils/spreadsheetText';

/** Tells a spreadsheet that the file is UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

const textCell = (text: string): string => `"${withoutFormulas(text).replaceAll('"', '""')}"`;

export function offerReportCsv(results: readonly OfferResult[]): string {
  const rows = results.map(({ code, title, weekId, validFrom, validTo, activations, uses, discountCents, kittyCents, costCents }) =>
    [
      ...[code, title, weekId].map(textCell),
      validFrom,
      validTo,
      activations,
      uses,
      ...[discountCents, kittyCents, costCents].map(plainEuros),
    ].join()
  );
  return BYTE_ORDER_MARK + ['code,title,weekId,validFrom,validTo,activations,uses,discount,kitty,cost', ...rows, ''].join('\r\n');
}
