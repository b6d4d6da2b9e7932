import { laterDate, type CalendarDate } from '@dueday/dates'
import type { Expense } from '../expenses'
import { billOf, billPrice } from './bill'
import { endSplit, inForceFrom } from './changes'
import { carriedOver } from './shares'
import type { Split } from './split'

/** Brings the split's copy of its bill up to date, `null` being an expense that was deleted. */
export function followExpense(split: Split, expense: Expense | null, today: CalendarDate): Split {
  if (!expense) return { ...endSplit(split, today), status: 'deleted' }
  const followed = { ...split, bill: billOf(expense) }
  const last = split.arrangements.at(-1)
  if (!last?.arrangement) return followed
  const restated = carriedOver(last.arrangement, billPrice(split.bill), billPrice(followed.bill))
  if (restated === last.arrangement) return followed
  // The edit may be days old, from a phone that was offline.
  const from = laterDate(last.from, expense.terms.price.at(-1)?.from ?? today)
  return inForceFrom(followed, from, restated)
}
