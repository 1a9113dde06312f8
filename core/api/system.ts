import { z } from 'zod';
import { daySchema, instantSchema } from './common';
import type { RouteTable } from './route';

export const scaleTemplatesSchema = z.object({ centsPrefixes: z.array(z.string()), gramsPrefixes: z.array(z.string()) });

/** What the phone must know of the group to price and date things as the server does. */
export const groupSettingsSchema = z.object({
  now: instantSchema,
  today: daySchema,
  timeZone: z.string(),
  earnPct: z.number(),
  scaleTemplates: scaleTemplatesSchema,
  phonePayment: z.boolean(),
});

export type ScaleTemplates = z.infer<typeof scaleTemplatesSchema>;
export type GroupSettings = z.infer<typeof groupSettingsSchema>;

export const systemRoutes = {
  'GET /health': { role: 'guest', summary: 'Answers 200 once ready', response: z.object({ status: z.literal('ok') }) },
  'GET /settings': { role: 'guest', summary: "The group's clock and pricing settings", response: groupSettingsSchema },
} as const satisfies RouteTable;
