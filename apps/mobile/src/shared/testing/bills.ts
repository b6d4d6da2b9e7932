import {
  applyExpenseEdit,
  commitmentsOf,
  newExpense,
  type DueDateEdit,
  type Expense,
  type ExpenseFields,
  type PersonalData,
} from '@dueday/domain'
import { billFields } from '@dueday/sync/testing'

export const TODAY = '2027-01-15'

const stampOn = (on: string) => ({ on, at: Date.parse(on) })

export const RENT = billFields()

/** An expense whose id is its name. */
export function bill(fields: Partial<ExpenseFields> = {}, addedOn = TODAY): Expense {
  return newExpense(fields.name ?? RENT.name, billFields(fields), stampOn(addedOn))
}

export function marked(expense: Expense, dates: DueDateEdit[], on = TODAY): Expense {
  return applyExpenseEdit(expense.id, expense, { kind: 'mark', dates }, stampOn(on))!
}

const NOTHING_ELSE = { userId: 'owner', timeZone: 'UTC', splits: [], subscriptions: [] }

export const dataOf = (expenses: Expense[]): PersonalData => ({ ...NOTHING_ELSE, expenses })

export const commitments = (expenses: Expense[]) => commitmentsOf(dataOf(expenses), TODAY)
