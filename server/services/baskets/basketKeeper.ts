import { randomInt, randomUUID } from 'node:crypto';
import type { BasketEdit, EditResult, SelfScanBasket } from '@loyalty/core/api/baskets';
import { ticketItemsOf, type ShelfPrices } from '@loyalty/core/basket/lines';
import { dayOf } from '@loyalty/core/calendar';
import { priceTicket } from '@loyalty/core/pricing/priceTicket';
import { LRUCache } from 'lru-cache';
import { SharedTrips } from '../../database/sharedTrips';
import type { StoredBasket } from '../../database/tables/baskets';
import {
  abandonOpenBasket,
  basketById,
  cardStatusOf,
  insertBasket,
  liveBasket,
  lockBasket,
  lockLiveBasket,
  saveEditedLines,
  takeUnclearedSpotCheck,
} from '../../repositories/basketRepository';
import { conflict, notFound } from '../../utils/refusal';
import { readExitBasket } from '../basketExit/basketOnPhone';
import { offersForTicket, offerUsesOf } from '../offers/offersAtCheckout';
import type { Money } from '../sales/money';
import { basketAnswer } from './basketAnswer';
import { editBasket, notOpenRefusal, type EditRefusal } from './editBasket';

/** How many lines, over all baskets, a process keeps in memory. */
const REMEMBERED_LINES = 200_000;
const REMEMBERED_MS = 10 * 60_000;

export interface BasketKeeper {
  open(userId: string, storeId: string): Promise<SelfScanBasket>;
  /** Without an id, the live basket. */
  get(userId: string, id?: string): Promise<SelfScanBasket>;
  discard(userId: string, id: string): Promise<SelfScanBasket>;
  editOne(userId: string, id: string, edit: BasketEdit): Promise<SelfScanBasket>;
  editMany(userId: string, id: string, edits: BasketEdit[]): Promise<SelfScanBasket & { results: EditResult[] }>;
}

/** A basket, and what its prices depend on. */
interface Reading {
  row: StoredBasket;
  uses: Parameters<typeof offersForTicket>[2];
  cardStatus?: string | null;
}

type Edited = Reading & { refusals: (EditRefusal | undefined)[] };

const found = (row: StoredBasket | undefined): StoredBasket => {
  if (!row) throw notFound('basket_not_found', 'There is no such basket');
  return row;
};

const toError = ({ code, message, ...details }: EditRefusal): Error =>
  (/not_found|invalid/.test(code) ? notFound : conflict)(code, message, details);

export const createBasketKeeper = (money: Money): BasketKeeper => {
  const { db, clock, settings, events, reference } = money;
  // Each shopper's open basket as this process last saw it. It is only ever a guess: the write checks its version.
  const lastSeen = new LRUCache<string, StoredBasket>({
    maxSize: REMEMBERED_LINES,
    sizeCalculation: row => row.lines.length + 10,
    ttl: REMEMBERED_MS,
  });

  const scans = new SharedTrips(db, 'writes');

  const answer = async ({ row, uses, cardStatus }: Reading): Promise<SelfScanBasket> => {
    if (row.status === 'open') lastSeen.set(row.userId, row);
    else lastSeen.delete(row.userId);
    if (row.exit) return readExitBasket(money, row);
    const blocked = cardStatus === 'blocked';
    const offers = blocked ? [] : offersForTicket(await reference.offers(), row.lines, uses, dayOf(clock.now(), settings.timeZone));
    return basketAnswer(row, priceTicket({ items: ticketItemsOf(row.lines), offers, earnPct: blocked ? 0 : settings.earnPct }).totals);
  };

  const applyTo = async (row: StoredBasket, edits: BasketEdit[], logRefusals: boolean) => {
    const shelf = await reference.shelf(row.storeId);
    const prices: ShelfPrices = { find: ean => shelf?.product(ean), templates: settings.scaleTemplates };
    const { lines, editLog, refusals } = editBasket(row, edits, prices, logRefusals);
    if (editLog === row.editLog) return { row, refusals };
    const editedAt = clock.now();
    const save = saveEditedLines(row.userId, row.id, row.version, JSON.stringify(lines), editLog, editedAt);
    return { row: { ...row, lines, editLog, editedAt, version: row.version + 1 }, refusals, save };
  };

  /** No lock, and one round trip and commit shared with other scans, when the basket is as this process left it. */
  const editLastSeen = async (userId: string, id: string, edits: BasketEdit[], logRefusals: boolean): Promise<Edited | undefined> => {
    const guess = lastSeen.get(userId);
    if (guess?.id !== id) return undefined;
    const { save, ...edited } = await applyTo(guess, edits, logRefusals);
    if (!save) return undefined;
    const [saved, uses, [card]] = await Promise.all([scans.add(save), scans.add(offerUsesOf(userId)), scans.add(cardStatusOf(userId))]);
    return saved.length > 0 ? { ...edited, uses, ...card } : undefined;
  };

  const edit = async (userId: string, id: string, edits: BasketEdit[], logRefusals: boolean): Promise<Edited> =>
    (await editLastSeen(userId, id, edits, logRefusals)) ??
    db.forShopper(userId, [lockBasket(userId, id), offerUsesOf(userId)], async (tx, [[row], uses]) => {
      const { save, ...edited } = await applyTo(found(row), edits, logRefusals);
      if (save) tx.write(save);
      return { ...edited, uses, cardStatus: tx.shopper.cardStatus };
    });

  const get: BasketKeeper['get'] = async (userId, id) => {
    const [[row], uses, [card]] = await db.together(
      id ? basketById(userId, id) : liveBasket(userId),
      offerUsesOf(userId),
      cardStatusOf(userId)
    );
    return answer({ row: found(row), uses, ...card });
  };

  return {
    get,

    open: async (userId, storeId) => {
      const stores = await reference.stores();
      const store = stores.byId(storeId);
      if (!store) throw notFound('store_not_found', 'There is no such store');
      const id = await db.forShopper(userId, [lockLiveBasket(userId)], async (tx, [[live]]) => {
        if (live?.storeId === storeId) return live.id;
        if (!store.selfScan) throw conflict('no_self_scan', 'This store does not offer self-scan');
        if (live && (live.lines.length > 0 || live.status !== 'open')) {
          const details = { basketId: live.id, storeName: stores.byId(live.storeId)?.name };
          throw conflict('basket_elsewhere', 'A basket is under way in another store; pay for it or discard it first', details);
        }
        if (live) tx.write(abandonOpenBasket(userId, live.id));
        const uncleared = await tx.run(takeUnclearedSpotCheck(userId));
        const opened = randomUUID();
        tx.write(insertBasket(userId, opened, storeId, clock.now(), uncleared.length > 0 || randomInt(10_000) < store.rescanPct * 100));
        return opened;
      });
      return get(userId, id);
    },

    discard: async (userId, id) => {
      await db.forShopper(userId, [lockBasket(userId, id)], async (tx, [[stored]]) => {
        const row = found(stored);
        if (row.status === 'abandoned') return;
        if (row.status !== 'open') throw toError(notOpenRefusal(row));
        tx.write(abandonOpenBasket(userId, id));
        events.record(tx, { kind: 'basket', basketId: id });
      });
      return get(userId, id);
    },

    editOne: async (userId, id, one) => {
      const edited = await edit(userId, id, [one], false);
      if (edited.refusals[0]) throw toError(edited.refusals[0]);
      return answer(edited);
    },

    editMany: async (userId, id, edits) => {
      const edited = await edit(userId, id, edits, true);
      return { ...(await answer(edited)), results: edits.map(({ opId }, index) => ({ opId, refusal: edited.refusals[index] })) };
    },
  };
};
