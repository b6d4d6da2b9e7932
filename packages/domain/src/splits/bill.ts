import { addDays, type CalendarDate } from '@dueday/dates'
import type { Money } from '@dueday/money'
import { currentFields, dueDatesFrom, type Expense } from '../expenses'

/** As much of an expense as its split's members may see. */
export type Bill = Pick<
  Expense,
  'name' | 'category' | 'reminderLeadDays' | 'addedOn' | 'terms' | 'marks' | 'corrections'
>

const LONGEST_CYCLE_DAYS = 3660

// Fields are named one by one, so that a new private field of an expense stays private.
export function billOf(expense: Expense): Bill {
  const { name, category, reminderLeadDays, addedOn, terms, marks, corrections } = expense
  return { name, category, reminderLeadDays, addedOn, terms, marks, corrections }
}

const NO_STAMPS = { name: 0, category: 0, reminderLeadDays: 0, note: 0 }

const asExpense = (bill: Bill): Expense => ({ id: '', note: null, stamps: NO_STAMPS, ...bill })

export function billFields(bill: Bill, today: CalendarDate) {
  return currentFields(asExpense(bill), today)
}

export function billPrice(bill: Bill): Money {
  const { amountMinor, currency } = billFields(bill, bill.addedOn)
  return { amountMinor, currency }
}

export function billDatesFrom(
  bill: Bill,
  from: CalendarDate,
  today: CalendarDate,
  through?: CalendarDate,
) {
  return dueDatesFrom(asExpense(bill), from, today, through)
}

export function comingDate(bill: Bill, today: CalendarDate): CalendarDate | null {
  for (const due of billDatesFrom(bill, today, today)) if (due.state !== 'skipped') return due.date
  return null
}

/** The due date that began the period now running, unless that is today and so counts anyway. */
export function runningDate(bill: Bill, today: CalendarDate): CalendarDate | null {
  const { cycle, customDays } = billFields(bill, today)
  const days = { weekly: 7, monthly: 31, quarterly: 92, yearly: 366, custom: customDays }[cycle]
  const from = addDays(today, -(days ?? LONGEST_CYCLE_DAYS))
  const last = [...billDatesFrom(bill, from, today, today)].at(-1)
  return last && last.date < today && last.state !== 'skipped' ? last.date : null
}
