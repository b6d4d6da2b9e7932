import { randomUUID } from 'node:crypto'
import { sql } from 'kysely'
import { expect, test, vi } from 'vitest'
import { recordChanges } from '../../repository/changes'
import { onPostgres } from '../../testing/database'
import { monthlyBill } from '../../testing/server'
import { openAccount } from '../../testing/synced-account'

// SQLite has one writer at a time, so nothing can commit late there.
test.runIf(onPostgres)('the cursor misses no change that commits late', async () => {
  const account = await openAccount()
  const { context } = account.server
  const phone = await account.device()
  const recordId = randomUUID()
  let later

  await context.transaction(async (db) => {
    await recordChanges(db, [{ userId: account.id, kind: 'expense', recordId }])
    let committed = false
    later = account.post('/expenses', monthlyBill()).then(() => (committed = true))
    const blocked = sql`select 1 from pg_locks
      where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`
    await vi.waitUntil(async () => committed || (await blocked.execute(db)).rows.length > 0, 30_000)
    await phone.sync()
  })
  await later
  await phone.sync()

  const removed = phone.exchanges.flatMap(({ response }) => response.changes.expense?.removed ?? [])
  expect([removed, phone.names()]).toEqual([[recordId], ['Rent']])
})
