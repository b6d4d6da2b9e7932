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

const ofUser = (db: Db, userId: string) =>
  selectRecords(db).where(
    'id',
    'in',
    db.selectFrom('splitUsers').select('splitId').where('userId', '=', userId),
  )

export const findSplits = (db: Db, ids: readonly string[]) =>
  read(selectRecords(db).where(isOneOf(db, 'id', ids)))

export const findSplitsOf = (db: Db, userId: string, afterId = '') =>
  read(ofUser(db, userId).where('id', '>', afterId))

export const lockSplitsOf = (db: Db, userId: string) => lock(db, ofUser(db, userId))

/** Reads every split, since no index holds closed invitations. It may return a few too many. */
export function lockSplitsNaming(db: Db, { id, email }: { id: string; email: string }) {
  const naming = selectRecords(db).where((row) =>
    row.or([id, email].map((text) => row('record', 'like', `%"${text}"%`))),
  )
  return lock(db, naming)
}

export async function lockSplit(db: Db, by: 'id' | 'expenseId', value: string) {
  return (await lock(db, selectRecords(db).where(by, '=', value))).at(0)
}

export function lockSplitsInviting(db: Db, email: string) {
  const waiting = db.selectFrom('splitInvitations').select('splitId').where('email', '=', email)
  return lock(db, selectRecords(db).where('id', 'in', waiting))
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

  const waiting = split.seats.filter(({ state, userId }) => state === 'invited' && !userId)
  await db.deleteFrom('splitInvitations').where('splitId', '=', id).execute()
  await insertMany(
    db,
    'splitInvitations',
    waiting.map(({ email }) => ({ splitId: id, email })),
  )
}

export async function deleteSplit(db: Db, id: string): Promise<void> {
  await db.deleteFrom('splits').where('id', '=', id).execute()
}
