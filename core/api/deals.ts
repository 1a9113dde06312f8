import type { RouteTable } from './route';

export const dealRoutes = {} as const satisfies RouteTable;
