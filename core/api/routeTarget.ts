import type { RouteKey } from './routeTable';

type Values = Readonly<Record<string, string | number | boolean | undefined>>;

/** The method and the address, from `/api` on, of one call. Every client builds its requests with it. */
export const routeTarget = (key: RouteKey, input: { params?: object; query?: object } = {}): { method: string; url: string } => {
  const [method = '', pattern = ''] = key.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String((input.params as Values)[name])));
  const query = Object.entries((input.query ?? {}) as Values)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  return { method, url: `/api${path}${query && `?${query}`}` };
};
