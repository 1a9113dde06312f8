import type { RouteTable } from './route';

export const walletRoutes = {} as const satisfies RouteTable;
