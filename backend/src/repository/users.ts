import type { Db } from './database/database'
import { isOneOf, rowLock } from './database/dialect'
import { prepared } from './database/prepared'
import type { UserRow } from './tables/accounts'

/** By name, since a prepared `select *` fails once a migration has added a column. */
export const USER_COLUMNS = [
  'id',
  'email',
  'emailVerifiedAt',
  'passwordHash',
  'displayName',
  'mode',
  'defaultCurrency',
  'reminderHour',
  'timeZone',
  'pushToken',
  'deletionRequestedAt',
  'createdAt',
] as const

/** Returns false if the address has an account already. */
export async function insertUser(db: Db, user: UserRow): Promise<boolean> {
  const inserted = await db
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst()
  return inserted !== undefined
}

export function findUserByEmail(db: Db, email: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst()
}

export function findUsers(db: Db, ids: readonly string[]): Promise<UserRow[]> {
  return db
    .selectFrom('users')
    .selectAll()
    .where(isOneOf(db, 'id', ids))
    .execute()
}

export type Recipient = Pick<UserRow, 'id' | 'email' | 'timeZone'>

/** Those of the users who may still be alerted. */
export function findRecipients(db: Db, ids: readonly string[]): Promise<Recipient[]> {
  return db
    .selectFrom('users')
    .select(['id', 'email', 'timeZone'])
    .where(isOneOf(db, 'id', ids))
    .where('deletionRequestedAt', 'is', null)
    .execute()
}

export const lockUser = prepared((db, id: string) =>
  db.selectFrom('users').select(USER_COLUMNS).where('id', '=', id).modifyEnd(rowLock(db, 'users')),
)

export function updateUser(db: Db, id: string, changes: Partial<UserRow>): Promise<UserRow> {
  return db
    .updateTable('users')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow()
}
