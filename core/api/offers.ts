import { z } from 'zod';
import { centsSchema, daySchema, idParams, idSchema, listOf } from './common';
import type { RouteTable } from './route';

export const offerSchema = z.object({
  id: idSchema,
  code: z.string(),
  title: z.string(),
  productEans: z.array(z.string()),
  discountType: z.enum(['percent', 'amount', 'kitty']),
  value: z.int().describe('A whole percent, or cents, per unit'),
  category: z.string(),
  validFrom: daySchema,
  validTo: daySchema,
  weekId: z.string(),
  rank: z.int(),
  maxUnits: z.int(),
  maxVisits: z.int(),
  imageUrl: z.string().nullable(),
});

export const shopperOfferSchema = offerSchema.extend({
  state: z.enum(['available', 'activated', 'used', 'expired', 'upcoming']),
  savedCents: centsSchema.describe('What it has given this shopper so far'),
});

export type Offer = z.infer<typeof offerSchema>;
export type ShopperOffer = z.infer<typeof shopperOfferSchema>;
export type OfferState = ShopperOffer['state'];

export const offerRoutes = {
  'GET /offers': { role: 'shopper', summary: 'Every current offer, ranked for the shopper', response: listOf(shopperOfferSchema) },
  'POST /offers/:id/activate': {
    role: 'shopper',
    summary: 'Activates an offer; 409 outside its dates',
    params: idParams,
    response: shopperOfferSchema,
  },
  'DELETE /offers/:id/activate': {
    role: 'shopper',
    summary: 'Deactivates an unused offer',
    params: idParams,
    response: shopperOfferSchema,
  },
} as const satisfies RouteTable;
