import type { Expense, ExpenseDetails, ExpenseFields } from '@dueday/domain'
import { insertMany, updateMany } from './database/bulk'
import type { Db } from './database/database'
import { isOneOf, rowClaim, rowLock } from './database/dialect'
import { prepared } from './database/prepared'
import type { ExpenseOutlook } from './tables/expenses'

export interface StoredExpense {
  ownerId: string
  expense: Expense
  outlook: ExpenseOutlook
  attachmentIds: string[]
}

function selectStored(db: Db) {
  return db
    .selectFrom('expenses')
    .select(['expenses.id', 'ownerId', 'name', 'category', 'reminderLeadDays', 'note', 'history'])
    .select(['status', 'nextDueDate', 'remindFrom', 'wakeAt', 'attachmentIds'])
}

type StoredRow = Awaited<ReturnType<ReturnType<typeof selectStored>['execute']>>[number]

function toStored(row: StoredRow): StoredExpense {
  const { id, name, category, reminderLeadDays, note, status, nextDueDate, remindFrom, wakeAt } =
    row
  const history: Omit<Expense, 'id' | keyof ExpenseDetails> = JSON.parse(row.history)
  return {
    ownerId: row.ownerId,
    expense: { id, name, category, reminderLeadDays, note, ...history },
    outlook: { status, nextDueDate, remindFrom, wakeAt },
    attachmentIds: JSON.parse(row.attachmentIds),
  }
}

export async function findExpenses(db: Db, ids: readonly string[]): Promise<StoredExpense[]> {
  return (
    await selectStored(db)
      .where(isOneOf(db, 'id', ids))
      .execute()
  ).map(toStored)
}

export async function findExpensesOf(db: Db, ownerId: string): Promise<StoredExpense[]> {
  return (await selectStored(db).where('ownerId', '=', ownerId).execute()).map(toStored)
}

export async function lockExpensesOf(db: Db, ownerId: string): Promise<StoredExpense[]> {
  const query = selectStored(db).where('ownerId', '=', ownerId).modifyEnd(rowLock(db, 'expenses'))
  return (await query.execute()).map(toStored)
}

const selectLocked = prepared((db, id: string) =>
  selectStored(db).where('id', '=', id).modifyEnd(rowLock(db, 'expenses')),
)

export async function lockExpense(db: Db, id: string): Promise<StoredExpense | undefined> {
  const row = await selectLocked(db, id)
  return row && toStored(row)
}

/** Takes expenses whose `wakeAt` has come, with their owners' reminder settings. */
export async function claimWoken(db: Db, now: number, limit: number) {
  const rows = await selectStored(db)
    .innerJoin('users', 'users.id', 'expenses.ownerId')
    .select(['timeZone', 'reminderHour'])
    .where('wakeAt', '<=', now)
    .orderBy('wakeAt')
    .limit(limit)
    .modifyEnd(rowClaim(db, 'expenses'))
    .execute()
  return rows.map((row) => ({
    stored: toStored(row),
    owner: { timeZone: row.timeZone, reminderHour: row.reminderHour },
  }))
}

/** Whether any expense has the id, whether one of the owner's ever had, and how many they hold. */
export const findVacancy = prepared((db, ownerId: string, id: string) =>
  db.selectNoFrom([
    db.selectFrom('expenses').select('id').where('id', '=', id).as('taken'),
    db
      .selectFrom('changes')
      .select('counter')
      .where('userId', '=', ownerId)
      .where('kind', '=', 'expense')
      .where('recordId', '=', id)
      .as('tombstone'),
    db
      .selectFrom('expenses')
      .select((rows) => rows.fn.countAll<number>().as('count'))
      .where('ownerId', '=', ownerId)
      .as('held'),
  ]),
)

export function toExpenseRow({ ownerId, expense, outlook }: StoredExpense, fields: ExpenseFields) {
  const { id, addedOn, stamps, terms, marks, corrections } = expense
  const history = JSON.stringify({ addedOn, stamps, terms, marks, corrections })
  return { id, ownerId, ...fields, autoPay: Number(fields.autoPay), ...outlook, history }
}

export async function insertExpense(db: Db, stored: StoredExpense, fields: ExpenseFields) {
  await insertMany(db, 'expenses', [toExpenseRow(stored, fields)])
}

export async function updateExpense(db: Db, stored: StoredExpense, fields: ExpenseFields) {
  const { id, ownerId: _ownerId, ...columns } = toExpenseRow(stored, fields)
  await db.updateTable('expenses').set(columns).where('id', '=', id).execute()
}

export function updateOutlooks(db: Db, outlooks: (ExpenseOutlook & { id: string })[]) {
  return updateMany(db, 'expenses', outlooks)
}

export async function deleteExpense(db: Db, id: string): Promise<void> {
  await db.deleteFrom('expenses').where('id', '=', id).execute()
}
