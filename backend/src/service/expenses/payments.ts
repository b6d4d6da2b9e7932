import { dateSchema, type Page, type PageQuery, type PaymentRecord } from '@dueday/api'
import { addDays, localDate } from '@dueday/dates'
import {
  dueDateOn,
  recordedDueDatesAfter,
  type DueDate,
  type DueDateEdit,
  type Expense,
} from '@dueday/domain'
import { en } from '@dueday/i18n'
import { v5 as derivedId } from 'uuid'
import { lockExpense } from '../../repository/expenses'
import type { UserRow } from '../../repository/tables/accounts'
import { transactAs } from '../accounts/users'
import type { Context } from '../context'
import { pageOf } from '../paging'
import { invalid, notFound } from '../refusal'
import { instantAt } from '../zones'
import { ownExpense } from './expenses'
import { writeExpense } from './write'

function paidAt(expense: Expense, { date, state, settledBy }: DueDate, timeZone: string) {
  if (state !== 'paid') return null
  const mark = settledBy === 'person' ? expense.marks[date] : undefined
  const instant = mark ? (mark.since ?? mark.at) : instantAt(addDays(date, 1), 0, timeZone)
  return new Date(instant).toISOString()
}

function toRecord(expense: Expense, due: DueDate, { timeZone }: UserRow): PaymentRecord {
  return {
    id: derivedId(`${expense.id}/${due.date}`, derivedId.URL),
    expenseId: expense.id,
    dueDate: due.date,
    paidAt: paidAt(expense, due, timeZone),
    amountMinor: due.amountMinor,
    currency: due.currency,
    state: due.state,
  }
}

/** Oldest first. */
export async function listPayments(
  context: Context,
  owner: UserRow,
  id: string,
  { limit, cursor }: PageQuery,
): Promise<Page<PaymentRecord>> {
  const { expense } = await ownExpense(context, owner.id, id)
  if (cursor && !dateSchema.safeParse(cursor).success) {
    throw invalid({ cursor: 'Give the cursor of the page before' })
  }
  const today = localDate(context.clock.now(), owner.timeZone)
  const following = recordedDueDatesAfter(expense, today, limit + 1, cursor)
  const { items, nextCursor } = pageOf(following, limit, ({ date }) => date)
  return { items: items.map((due) => toRecord(expense, due, owner)), nextCursor }
}

export function putPayment(context: Context, ownerId: string, id: string, edit: DueDateEdit) {
  return transactAs(context, ownerId, async (work, owner): Promise<PaymentRecord> => {
    const today = localDate(work.now, owner.timeZone)
    const locked = await lockExpense(work.db, id)
    if (locked?.ownerId !== ownerId) throw notFound('expense')
    const before = locked.expense
    const due = dueDateOn(before, edit.dueDate, today)
    if (!due) throw invalid({ dueDate: en.validation.notADueDate })

    const stored = await writeExpense(work, owner, id, { kind: 'mark', dates: [edit] }, { locked })
    const after = stored?.expense ?? before
    // Undoing a payment made under an earlier schedule takes its date away.
    return toRecord(after, dueDateOn(after, due.date, today) ?? { ...due, state: 'due' }, owner)
  })
}
