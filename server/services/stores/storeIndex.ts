import type { Store, StoreBanner } from '@loyalty/core/api/stores';
import { servicesOf } from '@loyalty/core/storeServices';
import { searchKey } from '@loyalty/core/text';
import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';
import { compareNames, searchWords } from '../../utils/nameSearch';

export interface StoreSearch {
  q?: string;
  banner?: StoreBanner;
  service?: string;
  position?: { lat: number; lng: number };
}

interface Entry {
  store: Store;
  text: string;
  services: string[];
}

/** Up to this many candidates, measuring each beats walking the tree past the stores that do not match. */
const FEW = 200;
const TREE_LEAF = 16;

const trigrams = (word: string): string[] => Array.from({ length: Math.max(0, word.length - 2) }, (_, at) => word.slice(at, at + 3));

/** Answers a search in a time that depends on the page asked for, not on the number of stores. Built once for each import. */
export class StoreIndex {
  /** Every service offered somewhere, commonest first. */
  readonly services: string[];
  private readonly entries: Entry[];
  private readonly tree: KDBush;
  /** The entries, in name order, that have a trigram, a banner or a service. */
  private readonly postings = new Map<string, Entry[]>();

  constructor(stores: readonly Store[]) {
    this.entries = stores
      .toSorted((a, b) => compareNames(a.name, b.name))
      .map(store => ({ store, text: searchKey(`${store.name} ${store.address ?? ''}`), services: servicesOf(store).map(searchKey) }));
    this.tree = new KDBush(stores.length, TREE_LEAF);
    for (const entry of this.entries) {
      this.tree.add(entry.store.lng, entry.store.lat);
      const keys = [...entry.text.split(' ').flatMap(trigrams), `banner:${entry.store.banner}`, ...entry.services.map(s => `service:${s}`)];
      for (const key of new Set(keys)) {
        if (!this.postings.get(key)?.push(entry)) this.postings.set(key, [entry]);
      }
    }
    this.tree.finish();

    const spellings = new Map(stores.flatMap(servicesOf).map(service => [searchKey(service), service]));
    const offeredAt = (service: string): number => this.postings.get(`service:${searchKey(service)}`)?.length ?? 0;
    this.services = [...spellings.values()].sort((a, b) => offeredAt(b) - offeredAt(a));
  }

  /** The first `count` matches: the nearest when there is a position, otherwise by name. */
  find(search: StoreSearch, count: number): Store[] {
    const { banner, position } = search;
    const words = searchWords(search.q);
    const service = search.service === undefined ? undefined : searchKey(search.service);
    const matches = (entry: Entry): boolean =>
      (banner === undefined || entry.store.banner === banner) &&
      (service === undefined || entry.services.includes(service)) &&
      words.every(word => entry.text.includes(word));

    const keys = words.flatMap(trigrams);
    if (banner !== undefined) keys.push(`banner:${banner}`);
    if (service !== undefined) keys.push(`service:${service}`);
    const candidates = keys
      .map(key => this.postings.get(key) ?? [])
      .reduce((shortest, list) => (list.length < shortest.length ? list : shortest), this.entries);

    if (!position) {
      const found: Store[] = [];
      for (const entry of candidates) if (matches(entry) && found.push(entry.store) === count) break;
      return found;
    }

    const { lat, lng } = position;
    const near =
      candidates.length <= FEW
        ? candidates.filter(matches)
        : around(this.tree, lng, lat, count, undefined, id => matches(this.entries[id]!)).map(id => this.entries[id]!);
    return near
      .map(({ store }) => ({ ...store, distanceMetres: Math.round(distance(lng, lat, store.lng, store.lat) * 1000) }))
      .sort((a, b) => a.distanceMetres - b.distanceMetres)
      .slice(0, count);
  }
}
