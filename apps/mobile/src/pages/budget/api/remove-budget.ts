import type { CalendarMonth } from '@dueday/dates'
import { api, unwrap } from '@/shared/api'
import { syncNow } from '@/shared/store'

export async function removeBudget(month: CalendarMonth): Promise<void> {
  await unwrap(api.DELETE('/budgets/{month}', { params: { path: { month } } }))
  await syncNow()
}
