import { expect, test } from 'vitest'
import { startServer } from '../testing/server'
import { findCounter, listChanges, recordChanges } from './changes'

test('each user’s changes are numbered in order, and a record keeps only its latest', async () => {
  const { signUp, context } = await startServer()
  const users = [await signUp('first@example.test'), await signUp('second@example.test')]
  const record = (...changes) =>
    context.transaction((db) =>
      recordChanges(
        db,
        changes.map(([user, recordId]) => ({ userId: users[user].id, kind: 'expense', recordId })),
      ),
    )
  await record([0, 'a'], [1, 'b'], [0, 'c'])
  await record([0, 'a'])

  // Signing up was change 1.
  const numbered = async ({ id }) => [
    (await listChanges(context.db, id, 1, 10)).map(({ recordId, counter }) => recordId + counter),
    await findCounter(context.db, id),
  ]
  expect(await Promise.all(users.map(numbered))).toEqual([
    [['c3', 'a4'], 4],
    [['b2'], 2],
  ])
})
