import { z } from 'zod';
import type { RouteTable } from './route';

export const bookRoutes = {
  'GET /admin/audit': {
    role: 'admin',
    summary: 'Checks kitties, plans, receipts and payments against each other and the provider',
    response: z.object({ ok: z.boolean(), problems: z.array(z.string()) }),
  },
} as const satisfies RouteTable;
