import { z } from 'zod';
import { doneSchema, idParams, idSchema, instantSchema, listOf, textSchema } from './common';
import type { RouteTable } from './route';

export const tillRecordSchema = z.object({
  id: idSchema,
  storeId: idSchema,
  name: z.string(),
  createdAt: instantSchema,
  revokedAt: instantSchema.nullable(),
});

export const adminRoutes = {
  'POST /admin/tills': {
    role: 'admin',
    summary: 'Adds a till; its key is shown this once',
    body: z.object({ storeId: idSchema, name: textSchema(80) }),
    response: z.object({ id: idSchema, key: z.string() }),
  },
  'GET /admin/tills': { role: 'admin', summary: 'Every till', response: listOf(tillRecordSchema) },
  'DELETE /admin/tills/:id': { role: 'admin', summary: "Revokes a till's key", params: idParams, response: doneSchema },
} as const satisfies RouteTable;
