import type { OfferResult } from '@loyalty/core/api/offers';
import { plainEuros } from '@loyalty/core/money';

/** Tells a spreadsheet that the file is UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/**
 * A spreadsheet runs a cell that starts like a formula, quoted or not; an apostrophe makes it text.
 * One set to French splits on semicolons and ignores our quotes, so what follows a semicolon can start a cell too.
 */
const textCell = (text: string): string => `"${text.replace(/(^|[;\t\r\n])(?=[\s"]*[=+\-@＝＋－＠])/g, "$1'").replaceAll('"', '""')}"`;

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
