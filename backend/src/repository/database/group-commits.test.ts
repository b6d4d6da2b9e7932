import { sql } from 'kysely'
import { expect, it } from 'vitest'
import { openSqlite } from './sqlite'

async function openNumbers() {
  const { db, transaction } = openSqlite(':memory:')
  await sql`create table numbers (n integer)`.execute(db)
  const add = (n) =>
    transaction(async (within) => {
      await sql`insert into numbers values (${n})`.execute(within)
      if (n < 0) throw new Error('refused')
      return n
    })
  return { db, add }
}

it.each([[[-1, 2, 3]], [[2, -1, 3]], [[2, 3, -1]]])(
  'undoes only the one that fails of %j',
  async (given) => {
    const { db, add } = await openNumbers()
    const outcomes = await Promise.allSettled(given.map(add))
    expect(outcomes.map(({ value = -1 }) => value)).toEqual(given)
    expect((await sql`select n from numbers`.execute(db)).rows).toEqual([{ n: 2 }, { n: 3 }])
    await db.destroy()
  },
)

it('commits what is queued before it closes', async () => {
  const { db, add } = await openNumbers()
  const queued = add(1)
  await db.destroy()
  expect(await queued).toBe(1)
})
