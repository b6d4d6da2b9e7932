import type { Db } from './database/database'
import { earliest } from './database/earliest'

const SHORT_LIVED = ['codes', 'rateLimits'] as const

export async function earliestExpiry(db: Db): Promise<number | null> {
  const expiries = await Promise.all(SHORT_LIVED.map((table) => earliest(db, table, 'expiresAt')))
  const known = expiries.filter((at) => at !== null)
  return known.length > 0 ? Math.min(...known) : null
}

export async function deleteExpired(db: Db, now: number): Promise<number> {
  let deleted = 0
  for (const table of SHORT_LIVED) {
    const result = await db.deleteFrom(table).where('expiresAt', '<=', now).executeTakeFirst()
    deleted += Number(result.numDeletedRows)
  }
  return deleted
}
