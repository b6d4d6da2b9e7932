import type { Db } from './database/database'
import { prepared } from './database/prepared'
import type { SessionRow, UserRow } from './tables/accounts'
import { USER_COLUMNS } from './users'

export async function insertSession(db: Db, session: SessionRow): Promise<void> {
  await db.insertInto('sessions').values(session).execute()
}

type FoundSession = Omit<SessionRow, 'tokenHash' | 'userId'> & (UserRow | { id: null })

/** The session's times beside its user's columns, which are null once the account is deleted. */
export const findSession = prepared((db, tokenHash: string) =>
  db
    .selectFrom('sessions')
    .leftJoin('users', 'users.id', 'sessions.userId')
    .select([...USER_COLUMNS, 'lastUsedAt', 'codeEnteredAt'])
    .where('tokenHash', '=', tokenHash)
    .$castTo<FoundSession>(),
)

export async function touchSession(db: Db, tokenHash: string, lastUsedAt: number): Promise<void> {
  await db.updateTable('sessions').set({ lastUsedAt }).where('tokenHash', '=', tokenHash).execute()
}

export async function deleteSession(db: Db, tokenHash: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute()
}

export async function deleteSessionsOf(db: Db, userId: string, keptTokenHash = ''): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', '!=', keptTokenHash)
    .execute()
}
