import type { z } from 'zod';

/** `guest` routes are open to all. `demo` routes take the admin key and exist only under `loyalty demo`. */
export type Role = 'guest' | 'shopper' | 'till' | 'admin' | 'demo';

export interface RouteSpec {
  role: Role;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Media type of a request body that is not JSON. */
  consumes?: string;
  /** The JSON answer. Left out when the route only `produces` something else. */
  response?: z.ZodType;
  /** The answer is the shopper's own: it, and each of its `items`, also carries their `userId`. */
  owned?: true;
  /** Media type of an answer that is not JSON. */
  produces?: string;
}

/** Keyed by method and path under `/api`, so a client needs only the table's type to make a call. */
export type RouteTable = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, RouteSpec>;
