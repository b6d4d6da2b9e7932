import { CATEGORIES, type Budget } from '@dueday/domain'
import { z } from 'zod'
import { amountSchema, currencySchema, monthSchema } from './common'

const categoryLimitsSchema = z.partialRecord(z.enum(CATEGORIES), amountSchema)

export const monthParamsSchema = z.object({ month: monthSchema })

export const budgetPutSchema = z.object({
  totalLimitMinor: amountSchema,
  categoryLimits: categoryLimitsSchema.optional(),
  /** By default the user's `defaultCurrency`. */
  currency: currencySchema.optional(),
})
export type BudgetPut = z.output<typeof budgetPutSchema>

export const budgetSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  month: z.string(),
  currency: z.string(),
  totalLimitMinor: z.int(),
  categoryLimits: categoryLimitsSchema,
}) satisfies z.ZodType<Budget>

export const budgetReportSchema = budgetSchema
  .extend({
    /** The month that these limits were saved for: `month`, or an earlier one. */
    setFor: z.string(),
    projectedMinor: z.number(),
    paidMinor: z.number(),
  })
  .meta({ id: 'Budget' })
export type BudgetReport = z.output<typeof budgetReportSchema>
