import { z } from 'zod';
import { LIMITS } from '../limits';
import { staffCheckSchema } from './baskets';
import { amountSchema, idSchema, textSchema } from './common';
import { declineReasonSchema, payModeSchema } from './payments';
import { receiptSchema, refundAmountsSchema } from './receipts';
import type { RouteTable } from './route';
import { totalsLineSchema, totalsSchema } from './totals';

const refParams = z.object({ ref: textSchema(80) });
const codeSchema = textSchema(LIMITS.scannedCodeLength);
const tillQtySchema = z.int().min(1).max(LIMITS.tillLineQty);

export const tillLineSchema = z.object({
  code: codeSchema,
  qty: tillQtySchema,
  unitCents: amountSchema.optional(),
  label: textSchema(200).optional(),
});

export const quoteRequestSchema = z.object({
  code: codeSchema.optional().describe('A loyalty number, a token or an exit code'),
  lines: z.array(tillLineSchema).max(LIMITS.ticketLines).optional(),
  basket: z.boolean().optional(),
  takeOver: z.boolean().optional(),
});

export const commitRequestSchema = z.object({
  dueCents: z.int().min(0),
  tender: z.enum(['phone', 'external']),
  staff: z.object({ id: textSchema(80), cleared: z.array(staffCheckSchema).max(2) }).optional(),
});

export const tillSaleSchema = totalsSchema.extend({
  status: z.enum(['open', 'pending', 'paid', 'voided']),
  checks: z.array(staffCheckSchema),
  mode: payModeSchema.optional().describe("The shopper's choice; absent until a token or a confirmation carries one"),
  declined: declineReasonSchema.optional().describe('Why the last attempt failed; gone once the shopper tries again'),
  cleared: z
    .array(z.object({ check: staffCheckSchema, staffId: z.string() }))
    .optional()
    .describe('Who cleared each check'),
  basketId: idSchema.optional(),
  receiptId: idSchema.optional(),
  receiptNumber: z.string().optional(),
});

export const tillReceiptSchema = receiptSchema
  .omit({ pdfUrl: true })
  .extend({ lines: z.array(totalsLineSchema.extend({ returnableQty: z.int() })) });

export const refundRequestSchema = z.object({
  receiptId: idSchema,
  lines: z
    .array(z.object({ id: textSchema(80), qty: tillQtySchema }))
    .min(1)
    .max(LIMITS.ticketLines),
});

export const tillRefundSchema = refundAmountsSchema.extend({ status: z.enum(['done', 'pending']) });

export type TillLine = z.infer<typeof tillLineSchema>;
export type QuoteRequest = z.infer<typeof quoteRequestSchema>;
export type CommitRequest = z.infer<typeof commitRequestSchema>;
export type TillSale = z.infer<typeof tillSaleSchema>;
export type TillReceipt = z.infer<typeof tillReceiptSchema>;
export type TillRefundRequest = z.infer<typeof refundRequestSchema>;
export type TillRefund = z.infer<typeof tillRefundSchema>;

const saleRoute = { role: 'till', params: refParams, response: tillSaleSchema } as const;

export const tillRoutes = {
  'PUT /till/sales/:ref': { ...saleRoute, summary: 'Opens a sale or replaces its lines, and quotes it', body: quoteRequestSchema },
  'POST /till/sales/:ref/commit': {
    ...saleRoute,
    summary: 'Takes payment: 200 paid, 202 pending, 402 declined',
    body: commitRequestSchema,
  },
  'GET /till/sales/:ref': { ...saleRoute, summary: "A sale's current state" },
  'POST /till/sales/:ref/void': { ...saleRoute, summary: 'Undoes a whole sale on its day' },
  'GET /till/receipts/:number': {
    role: 'till',
    summary: "Any store's receipt, with what can still be returned",
    params: z.object({ number: textSchema(80) }),
    response: tillReceiptSchema,
  },
  'PUT /till/refunds/:ref': {
    role: 'till',
    summary: 'Refunds returned units',
    params: refParams,
    body: refundRequestSchema,
    response: tillRefundSchema,
  },
} as const satisfies RouteTable;
