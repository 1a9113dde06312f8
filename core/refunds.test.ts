import fc from 'fast-check';
import { sumOf } from './money';
import { type WorkedRefund, workOutRefund } from './refunds';

const cents = fc.nat(5000);
const receipts = fc.record({
  lines: fc.array(fc.record({ boughtQty: fc.integer({ min: 1, max: 7 }), paidCents: cents, earnedCents: fc.nat(300) }), {
    minLength: 1,
    maxLength: 5,
  }),
  kittyPick: fc.nat(),
  debtPick: fc.nat(),
  steps: fc.infiniteStream(fc.record({ pick: fc.nat(), spendableCents: fc.nat(200), debitedCents: fc.nat(500) })),
});

it('gives back exactly what was paid, however the units come back, and no source more than it gave', () => {
  const property = fc.property(receipts, ({ lines, kittyPick, debtPick, steps }) => {
    const paidCents = sumOf(lines, line => line.paidCents);
    const kittySpentCents = kittyPick % (paidCents + 1);
    const dueCents = paidCents - kittySpentCents;
    let outstandingCents = debtPick % (dueCents + 1);
    const earlier: WorkedRefund[] = [];

    for (const line of lines) {
      for (let returnedQty = 0; returnedQty < line.boughtQty;) {
        const { pick, spendableCents, debitedCents } = steps.next().value;
        const qty = 1 + (pick % (line.boughtQty - returnedQty));
        const refund = workOutRefund([{ ...line, returnedQty, qty }], {
          tender: 'card',
          dueCents,
          outstandingCents,
          earlier,
          spendableCents,
        });
        expect(Math.min(...Object.values(refund))).toBeGreaterThanOrEqual(0);
        expect(refund.reversedCents).toBeLessThanOrEqual(spendableCents);
        expect(refund.debtReducedCents + refund.cardCents + refund.kittyCents).toBe(refund.refundCents);
        outstandingCents -= refund.debtReducedCents;
        if (refund.cardCents + refund.kittyCents > 0) expect(outstandingCents).toBe(0);
        outstandingCents = Math.max(0, outstandingCents - debitedCents);
        earlier.push(refund);
        returnedQty += qty;
      }
    }
    expect(sumOf(earlier, refund => refund.refundCents + refund.withheldCents)).toBe(paidCents);
    expect(sumOf(earlier, refund => refund.debtReducedCents + refund.cardCents)).toBeLessThanOrEqual(dueCents);
    expect(sumOf(earlier, refund => refund.kittyCents)).toBeLessThanOrEqual(kittySpentCents);
  });
  fc.assert(property, { seed: 7, numRuns: 300 });
});
