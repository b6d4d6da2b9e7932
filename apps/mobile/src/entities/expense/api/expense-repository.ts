// Each write resolves once it is stored on the device and shows. None waits for the network.
import {
  MAX_EXPENSES,
  withPairedFields,
  type DueDateEdit,
  type Expense,
  type ExpenseFields,
} from '@dueday/domain'
import { randomUUID } from 'expo-crypto'
import { t } from 'i18next'
import { getStore, LocalError, queueEdit } from '@/shared/store'

/** Keeps each edit far below the size of a request. */
const DATES_PER_EDIT = 1000

function findExpense(id: string): Expense {
  const expense = getStore().records?.expense.get(id)
  if (!expense) throw new LocalError('not_found', t('sync:expenseGone'))
  return expense
}

export async function createExpense(fields: ExpenseFields): Promise<string> {
  if ((getStore().records?.expense.size ?? 0) >= MAX_EXPENSES) {
    throw new LocalError('too_many_expenses', t('sync:tooManyExpenses', { max: MAX_EXPENSES }))
  }
  const expenseId = randomUUID()
  await queueEdit({ kind: 'create', expenseId, fields }, fields.name)
  return expenseId
}

/** Give only the fields that the user changed: each one given overrides other devices' edits. */
export async function editExpense(
  expenseId: string,
  changes: Partial<ExpenseFields>,
  { correction }: { correction?: boolean } = {},
): Promise<void> {
  const expense = findExpense(expenseId)
  if (Object.keys(changes).length === 0) return
  const fields = withPairedFields(expense, changes)
  await queueEdit({ kind: 'change', expenseId, fields, correction }, expense.name)
}

export async function markDueDates(expenseId: string, dates: DueDateEdit[]): Promise<void> {
  const { name } = findExpense(expenseId)
  for (let start = 0; start < dates.length; start += DATES_PER_EDIT) {
    const part = dates.slice(start, start + DATES_PER_EDIT)
    await queueEdit({ kind: 'mark', expenseId, dates: part }, name)
  }
}

export async function deleteExpense(expenseId: string): Promise<void> {
  const name = getStore().records?.expense.get(expenseId)?.name
  await queueEdit({ kind: 'delete', expenseId }, name)
}
