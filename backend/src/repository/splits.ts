import type { Split } from '@dueday/domain'
import { insertMany } from './database/bulk'
import type { Db } from './database/database'
import { isOneOf, rowLock } from './database/dialect'

const selectRecords = (db: Db) => db.selectFrom('splits').select('record').orderBy('id')
type Query = ReturnType<typeof selectRecords>

async function read(query: Query): Promise<Split[]> {
  return (await query.execute()).map(({ record }) => JSON.parse(record))
}

const lock = (db: Db, query: Query) => read(query.modifyEnd(rowLock(db, 'splits')))

const idsOfUser = (db: Db, userId: string) =>
  db.selectFrom('splitUsers').select('splitId').where('userId', '=', userId)

const idsInviting = (db: Db, email: string) =>
  db.selectFrom('splitInvitations').select('splitId').where('email', '=', email)

export const findSplits = (db: Db, ids: readonly string[]) =>
  read(selectRecords(db).where(isOneOf(db, 'id', ids)))

export const findSplitsOf = (db: Db, userId: string) =>
  read(selectRecords(db).where('id', 'in', idsOfUser(db, userId)))

export function listSplitsOf(db: Db, userId: string, afterId: string, limit: number) {
  const page = idsOfUser(db, userId).where('splitId', '>', afterId).orderBy('splitId').limit(limit)
  return read(selectRecords(db).where('id', 'in', page))
}

export const lockSplitsOf = (db: Db, userId: string) =>
  lock(db, selectRecords(db).where('id', 'in', idsOfUser(db, userId)))

export const lockSplitsInviting = (db: Db, email: string) =>
  lock(db, selectRecords(db).where('id', 'in', idsInviting(db, email)))

/** One statement, so that the rows are locked in order. */
export function lockSplitsNaming(db: Db, { id, email }: { id: string; email: string }) {
  return lock(
    db,
    selectRecords(db).where('id', 'in', idsOfUser(db, id).union(idsInviting(db, email))),
  )
}

export async function lockSplit(db: Db, by: 'id' | 'expenseId', value: string) {
  return (await lock(db, selectRecords(db).where(by, '=', value))).at(0)
}

export async function upsertSplit(db: Db, split: Split): Promise<void> {
  const { id, ownerId, expenseId } = split
  await db
    .insertInto('splits')
    .values({ id, ownerId, expenseId, record: JSON.stringify(split) })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((row) => ({ record: row.ref('excluded.record') })),
    )
    .execute()
}

/** Lists the split under each address in it that has no account there. */
export async function replaceInvitations(db: Db, { id: splitId, seats }: Split): Promise<void> {
  const emails = new Set(seats.flatMap(({ email, userId }) => (email && !userId ? email : [])))
  await db.deleteFrom('splitInvitations').where('splitId', '=', splitId).execute()
  await insertMany(
    db,
    'splitInvitations',
    [...emails].map((email) => ({ splitId, email })),
  )
}

export async function deleteSplit(db: Db, id: string): Promise<void> {
  await db.deleteFrom('splits').where('id', '=', id).execute()
}
