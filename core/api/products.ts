import { z } from 'zod';
import { LIMITS } from '../limits';
import { centsSchema, idParams, idSchema, textSchema } from './common';
import type { RouteTable } from './route';

export const storeProductSchema = z.object({
  ean: z.string(),
  label: z.string(),
  category: z.string(),
  priceCents: centsSchema.describe('Per kilo when `unit` is `kg`'),
  unit: z.enum(['each', 'kg']),
  vatPct: z.number(),
  minAge: z.int().describe('0 when there is no age limit'),
  maxBenefitPct: z.int(),
  recalled: z.boolean(),
});

export type StoreProduct = z.infer<typeof storeProductSchema>;

export const productRoutes = {
  'GET /stores/:id/products/:ean': {
    role: 'shopper',
    summary: "A product at this store's price",
    params: idParams.extend({ ean: textSchema(LIMITS.scannedCodeLength) }),
    response: storeProductSchema.extend({ storeId: idSchema }),
  },
} as const satisfies RouteTable;
