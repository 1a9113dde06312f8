import type { RouteTable } from './route';

export const importRoutes = {} as const satisfies RouteTable;
