import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { JsonStorage } from '../../repositories/phoneStorage';
import { KEPT_QUERIES } from './keptQueries';
import { isPagesKey, type ReadRoute } from './queryKeys';

interface KeptAnswer {
  key: readonly unknown[];
  answer: { items?: unknown[]; next?: string };
}

/** Android's AsyncStorage reads 2 MB a value and holds 6 MB, and the outgoing queue must always find room. */
export const KEPT_ROUTE_CHARACTERS = 900_000;

const storageKey = (route: string): string => `query/${route}`;

/** Drops the end of a list until it fits. Its cursor goes too, since it would now skip rows. */
function trimmed(kept: KeptAnswer, characters: number): KeptAnswer {
  const { next: _next, items, ...rest } = kept.answer;
  if (!items || JSON.stringify(kept).length <= characters) return kept;
  let room = characters;
  return { key: kept.key, answer: { ...rest, items: items.filter(item => (room -= JSON.stringify(item).length + 1) > 0) } };
}

interface Dependencies {
  queryClient: QueryClient;
  storage: JsonStorage;
  onFault(error: unknown): void;
}

/** Saves each kept route as its own value, so activating an offer does not rewrite 50 receipts. Returns the function that restores them. */
export function keepQueries({ queryClient, storage, onFault }: Dependencies): () => Promise<void> {
  const cache = queryClient.getQueryCache();
  const routes = Object.keys(KEPT_QUERIES);
  const changed = new Set<ReadRoute>();
  let restoring = false;

  function save(route: ReadRoute): Promise<void> {
    const latest = cache
      .findAll({ queryKey: [route], predicate: ({ state }) => state.data !== undefined })
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
      .slice(0, KEPT_QUERIES[route])
      .map(({ queryKey: key, state }) => ({ key, answer: isPagesKey(key) ? (state.data as InfiniteData<unknown>).pages[0] : state.data }));
    return storage.write(
      storageKey(route),
      latest.map(kept => trimmed(kept as KeptAnswer, KEPT_ROUTE_CHARACTERS / latest.length))
    );
  }

  function saveChanged(): void {
    changed.forEach(route => save(route).catch(onFault));
    changed.clear();
  }

  for (const route of routes) queryClient.setQueryDefaults([route], { gcTime: Infinity });

  cache.subscribe(event => {
    const route: ReadRoute = event.query.queryKey[0];
    if (restoring || event.type !== 'updated' || event.action.type !== 'success' || !(route in KEPT_QUERIES)) return;
    if (changed.size === 0) setTimeout(saveChanged, 0);
    changed.add(route);
  });

  return async function restore() {
    const saved = await Promise.all(routes.map(route => storage.read<KeptAnswer[]>(storageKey(route))));
    restoring = true;
    for (const answers of saved) {
      answers?.forEach(({ key, answer }, index) => {
        const data = isPagesKey(key) ? { pages: [answer], pageParams: [undefined] } : answer;
        // Dated long ago, in their order: shown at once, and fetched again whatever the phone's clock says.
        queryClient.setQueryData(key, data, { updatedAt: answers.length - index });
      });
    }
    restoring = false;
  };
}
