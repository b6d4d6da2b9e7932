import type { BudgetPut } from '@dueday/api'
import { BUDGET_SCOPES, limitOf, type Budget, type BudgetScope } from '@dueday/domain'
import { z } from 'zod'
import { money, readAmount } from '@/shared/lib/money'

export type LimitTexts = Record<BudgetScope, string>

export function limitTexts(budget: Budget | undefined): LimitTexts {
  const texts = BUDGET_SCOPES.map((scope) => {
    const limit = budget && limitOf(budget, scope)
    return [scope, budget && limit ? money.input(limit, budget.currency) : '']
  })
  return Object.fromEntries(texts)
}

/** The total is required. A category that is left empty has no limit. */
export function limitsSchema(currency: string) {
  return z.record(z.enum(BUDGET_SCOPES), z.string()).transform((texts, context): BudgetPut => {
    const limits: Partial<Record<BudgetScope, number>> = {}
    for (const scope of BUDGET_SCOPES) {
      if (scope !== 'total' && texts[scope].trim() === '') continue
      const reading = readAmount(texts[scope], currency)
      if (reading.ok) limits[scope] = reading.amountMinor
      else context.addIssue({ code: 'custom', path: [scope], message: reading.message })
    }
    const { total, ...categoryLimits } = limits
    return total ? { totalLimitMinor: total, categoryLimits, currency } : z.NEVER
  })
}
