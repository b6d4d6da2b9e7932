import { planFieldsSchema, type PlanFields } from '@dueday/api'
import { toAsciiDigits } from '@dueday/money'
import { z } from 'zod'
import { money, readAmount } from '@/shared/lib/money'

export type PlanValues = Pick<PlanFields, 'name' | 'currency' | 'interval'> &
  Record<'amount' | 'trialDays' | 'description', string>

export const blankPlan = (currency: string): PlanValues => ({
  name: '',
  amount: '',
  currency,
  interval: 'monthly',
  trialDays: '0',
  description: '',
})

export const planValues = (plan: PlanFields): PlanValues => ({
  name: plan.name,
  amount: money.input(plan.amountMinor, plan.currency),
  currency: plan.currency,
  interval: plan.interval,
  trialDays: String(plan.trialDays),
  description: plan.description ?? '',
})

/** Reads what was typed, and holds it to the server's own rules. */
export const planFormSchema = z.custom<PlanValues>().transform((typed, context): PlanFields => {
  const amount = readAmount(typed.amount, typed.currency)
  if (!amount.ok) context.addIssue({ code: 'custom', path: ['amount'], message: amount.message })
  const { data, error } = planFieldsSchema.safeParse({
    ...typed,
    amountMinor: amount.ok ? amount.amountMinor : 1,
    trialDays: Number(toAsciiDigits(typed.trialDays)),
    description: typed.description.trim() || null,
  })
  error?.issues.forEach(({ path, message }) => context.addIssue({ code: 'custom', path, message }))
  return data ?? z.NEVER
})
