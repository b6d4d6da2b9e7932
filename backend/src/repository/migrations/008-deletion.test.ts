import { expect, it } from 'vitest'
import { openTestDatabase } from '../../testing/database'
import { migrate } from '../database/migrate'
import { lockSplitsNaming } from '../splits'

it('finds a split by an invitation that was closed before it', async () => {
  const { db } = (await openTestDatabase()).database
  await migrate(db, '007-attachments')

  const owner = { id: 'owner', email: 'owner@example.test', displayName: 'Owner', createdAt: 0 }
  const settings = { mode: 'personal', defaultCurrency: 'USD', reminderHour: 9, timeZone: 'UTC' }
  await db
    .insertInto('users')
    .values({ ...owner, ...settings })
    .execute()
  const email = 'invitee@example.test'
  const seats = ['declined', 'withdrawn'].map((state) => ({ email, userId: null, state }))
  const ids = Array.from({ length: 101 }, (_, index) => `split ${index}`)
  const record = JSON.stringify({ seats })
  await db
    .insertInto('splits')
    .values(ids.map((id) => ({ id, ownerId: owner.id, expenseId: id, record })))
    .execute()

  await migrate(db)
  expect(await lockSplitsNaming(db, { id: 'invitee', email })).toEqual(ids.map(() => ({ seats })))
})
