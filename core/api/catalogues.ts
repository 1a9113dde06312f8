import type { RouteTable } from './route';

export const catalogueRoutes = {} as const satisfies RouteTable;
