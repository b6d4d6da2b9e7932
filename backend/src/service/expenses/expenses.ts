import type { ExpenseDetail, PageQuery } from '@dueday/api'
import { localDate } from '@dueday/dates'
import { currentFields, openDueDates, type ExpenseEdit } from '@dueday/domain'
import { summaryPageJson } from '../../repository/expense-pages'
import { findExpenses, type StoredExpense } from '../../repository/expenses'
import type { UserRow } from '../../repository/tables/accounts'
import { transactAs } from '../accounts/users'
import type { Context } from '../context'
import { notFound } from '../refusal'
import { writeExpense } from './write'

const UPCOMING_DATES = 6

function toDetail(stored: StoredExpense, owner: UserRow, now: number): ExpenseDetail {
  const { expense, ownerId, attachmentIds } = stored
  const today = localDate(now, owner.timeZone)
  const upcoming = openDueDates(expense, today, UPCOMING_DATES).map(({ date }) => date)
  return {
    id: expense.id,
    ownerId,
    ...currentFields(expense, today),
    nextDueDate: upcoming[0] ?? null,
    attachmentIds,
    upcoming,
  }
}

export async function ownExpense({ db }: Pick<Context, 'db'>, ownerId: string, id: string) {
  const [stored] = await findExpenses(db, [id])
  if (stored?.ownerId !== ownerId) throw notFound('expense')
  return stored
}

export async function showExpense(context: Context, owner: UserRow, id: string) {
  return toDetail(await ownExpense(context, owner.id, id), owner, context.clock.now())
}

/** The page as the bytes of its JSON. */
export function listExpenses({ db }: Context, ownerId: string, { limit, cursor = '' }: PageQuery) {
  return summaryPageJson(db, ownerId, cursor, limit)
}

export function saveExpense(
  context: Context,
  ownerId: string,
  id: string,
  edit: ExpenseEdit,
  editedAt?: number,
): Promise<ExpenseDetail> {
  return transactAs(context, ownerId, async (work, owner) => {
    const stored = await writeExpense(work, owner, id, edit, { editedAt })
    if (!stored) throw notFound('expense')
    return toDetail(stored, owner, work.now)
  })
}

export async function removeExpense(context: Context, ownerId: string, id: string): Promise<void> {
  await transactAs(context, ownerId, (work, owner) =>
    writeExpense(work, owner, id, { kind: 'delete' }),
  )
}
