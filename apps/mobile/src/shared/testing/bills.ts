import {
  applyExpenseEdit,
  commitmentsOf,
  newExpense,
  type DueDateEdit,
  type Expense,
  type ExpenseFields,
} from '@dueday/domain'

export const TODAY = '2027-01-15'

const stampOn = (on: string) => ({ on, at: Date.parse(on) })

export const RENT: ExpenseFields = {
  name: 'Rent',
  amountMinor: 120_000,
  currency: 'USD',
  cycle: 'monthly',
  customDays: null,
  startDate: '2027-01-31',
  trialEndDate: null,
  category: 'housing',
  reminderLeadDays: 3,
  status: 'active',
  autoPay: false,
  note: null,
}

/** An expense whose id is its name. */
export function bill(fields: Partial<ExpenseFields> = {}, addedOn = TODAY): Expense {
  return newExpense(fields.name ?? RENT.name, { ...RENT, ...fields }, stampOn(addedOn))
}

export function marked(expense: Expense, dates: DueDateEdit[], on = TODAY): Expense {
  return applyExpenseEdit(expense.id, expense, { kind: 'mark', dates }, stampOn(on))!
}

export function commitments(expenses: Expense[]) {
  return commitmentsOf(
    { userId: 'owner', timeZone: 'UTC', expenses, splits: [], subscriptions: [] },
    TODAY,
  )
}
