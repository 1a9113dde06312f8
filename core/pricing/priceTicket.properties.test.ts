import fc from 'fast-check';
import { priceTicket } from './priceTicket';
import { CAPS, tickets } from './testing/tickets';

const check = property => fc.assert(property, { seed: 4, numRuns: 600 });
const sum = (items, field) => items.reduce((total, entry) => total + entry[field], 0);
const shuffled = list => fc.shuffledSubarray(list, { minLength: list.length });

test('no line goes below zero or past its cap', () => {
  check(
    fc.property(tickets, ticket => {
      const { totals, shares } = priceTicket(ticket);
      for (const line of totals.lines) {
        const given = sum(line.offers ?? [], 'discountCents') + sum(line.offers ?? [], 'kittyCents');
        expect(given).toBeLessThanOrEqual(line.qty * Math.floor((line.unitCents * CAPS[line.ean]) / 100));
        expect(line.totalCents).toBe(line.qty * line.unitCents - line.discountCents);
      }
      expect(shares.flatMap(Object.values).filter(cents => !Number.isInteger(cents) || cents < 0)).toEqual([]);
    })
  );
});

test('lines, shares and offers add up to the totals', () => {
  check(
    fc.property(tickets, ticket => {
      const { totals, shares } = priceTicket(ticket);
      expect(totals).toMatchObject({
        subtotalCents: ticket.items.reduce((total, { qty, unitCents }) => total + qty * unitCents, 0),
        discountCents: sum(totals.offers, 'discountCents'),
        totalCents: sum(totals.lines, 'totalCents'),
        ...Object.fromEntries(
          ['voucherCents', 'kittySpentCents', 'dueCents', 'kittyEarnedCents'].map(field => [field, sum(shares, field)])
        ),
      });
      expect(shares.map(share => share.voucherCents + share.kittySpentCents + share.dueCents)).toEqual(
        totals.lines.map(line => line.totalCents)
      );
    })
  );
});

test('scan order, and the way quantities were entered, change nothing', () => {
  const byLine = ({ totals, shares, voucherIds }) => ({
    ...totals,
    lines: Object.fromEntries(totals.lines.map((line, index) => [line.id, { ...line, ...shares[index] }])),
    voucherIds,
  });
  const rescanned = tickets.chain(ticket =>
    fc.record({
      ticket: fc.constant(ticket),
      items: shuffled(ticket.items.flatMap(item => Array(item.qty).fill({ ...item, qty: 1 }))),
      offers: shuffled(ticket.offers),
      vouchers: shuffled(ticket.vouchers),
    })
  );
  check(
    fc.property(rescanned, ({ ticket, ...reordered }) => {
      expect(byLine(priceTicket({ ...ticket, ...reordered }))).toEqual(byLine(priceTicket(ticket)));
    })
  );
});

test('activating one more offer never raises the total, and is worth what was promised', () => {
  const fromOffers = totals => sum(totals.offers, 'discountCents') + sum(totals.offers, 'kittyCents');
  check(
    fc.property(tickets, ticket => {
      const before = priceTicket(ticket).totals;
      for (const missed of before.offers.filter(({ reason }) => reason === 'not_activated')) {
        const offers = ticket.offers.map(offer => (offer.id === missed.offerId ? { ...offer, state: 'activated' } : offer));
        const after = priceTicket({ ...ticket, offers }).totals;
        expect(after.totalCents).toBeLessThanOrEqual(before.totalCents);
        expect(fromOffers(after) - fromOffers(before)).toBe(missed.missedCents);
      }
    })
  );
});

test('every offer on the ticket is reported, with a reason if it gave nothing', () => {
  check(
    fc.property(tickets, ticket => {
      const { offers } = priceTicket(ticket).totals;
      const onTicket = ticket.offers.filter(offer => ticket.items.some(({ ean }) => offer.productEans.includes(ean)));
      expect(offers.map(({ code }) => code).sort()).toEqual(onTicket.map(({ code }) => code).sort());
      expect(offers.filter(outcome => outcome.discountCents + outcome.kittyCents === 0 && !outcome.reason)).toEqual([]);
    })
  );
});
