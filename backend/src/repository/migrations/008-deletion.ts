import { sql, type Kysely } from 'kysely'

const SPLITS_AT_ONCE = 100

interface Tables {
  splits: { id: string; record: string }
  splitInvitations: { splitId: string; email: string }
}

/** Lists each address that has no account in its split, where before only open invitations were. */
async function indexClosedInvitations(db: Kysely<Tables>, afterId = ''): Promise<void> {
  const splits = await db
    .selectFrom('splits')
    .select(['id', 'record'])
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(SPLITS_AT_ONCE)
    .execute()
  for (const { id: splitId, record } of splits) {
    const seats: { email: string; userId: string | null }[] = JSON.parse(record).seats
    const rows = seats.flatMap(({ email, userId }) => (email && !userId ? { splitId, email } : []))
    if (rows.length === 0) continue
    await db
      .insertInto('splitInvitations')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute()
  }
  const last = splits.at(-1)
  if (last) await indexClosedInvitations(db, last.id)
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createIndex('notifications_by_split')
    .on('notifications')
    .column('refId')
    .where(sql.ref('topic'), '=', sql.lit('split'))
    .execute()
  await indexClosedInvitations(db as Kysely<Tables>)
}
