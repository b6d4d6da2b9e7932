import type { BudgetPut } from '@dueday/api'
import type { CalendarMonth } from '@dueday/dates'
import { api, unwrap } from '@/shared/api'
import { syncNow } from '@/shared/store'

/** Resolves once the store shows the new limits. */
export async function saveBudget(month: CalendarMonth, body: BudgetPut): Promise<void> {
  await unwrap(api.PUT('/budgets/{month}', { params: { path: { month } }, body }))
  await syncNow()
}
