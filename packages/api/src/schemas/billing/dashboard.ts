import { z } from 'zod'
import { instantSchema } from '../common'
import { payerSubscriptionSchema } from './subscriptions'

export const settlementSchema = z
  .object({
    id: z.string(),
    providerId: z.string(),
    amountMinor: z.int(),
    currency: z.string(),
    settledAt: instantSchema,
    externalId: z.string(),
  })
  .meta({ id: 'Settlement' })
export type Settlement = z.output<typeof settlementSchema>

const currencyFiguresSchema = z.object({
  currency: z.string(),
  mrrMinor: z.number(),
  collectedThisMonthMinor: z.number(),
  /** The part of this month's takings that had been declined at first. */
  recoveredThisMonthMinor: z.number(),
  awaitingRetryMinor: z.number(),
  /** The 12 months ending with this one. `growthPercent` is null after a month with nothing. */
  revenueByMonth: z.array(
    z.object({ month: z.string(), amountMinor: z.number(), growthPercent: z.number().nullable() }),
  ),
})
export type CurrencyFigures = z.output<typeof currencyFiguresSchema>

/** The amounts at the top level are in the payout currency. Counts and lists cover every currency. */
export const dashboardSchema = currencyFiguresSchema
  .extend({
    otherCurrencies: z.array(currencyFiguresSchema),
    activeCustomers: z.int(),
    /** How many subscriptions are past due. */
    awaitingRetry: z.int(),
    /** The first 20 of them, the soonest retry first. */
    retries: z.array(payerSubscriptionSchema),
    /** The latest 100, newest first. */
    settlements: z.array(settlementSchema),
    /** Archived ones included. */
    planCount: z.int(),
    testMode: z.boolean(),
  })
  .meta({ id: 'Dashboard' })
export type Dashboard = z.output<typeof dashboardSchema>
