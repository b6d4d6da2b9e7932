import { expect, test } from 'vitest'
import { startServer } from '../../testing/server'
import { insertNew } from './bulk'

test('only rows that were not there, nor earlier in the list, count as new', async () => {
  const { signUp, context } = await startServer()
  const { id: userId } = await signUp()
  async function add(...keys) {
    const rows = keys.map((key) => ({ userId, key }))
    const added = await insertNew(context.db, 'alertedOccasions', rows, ['userId', 'key'])
    return added.map(({ key }) => key)
  }
  expect(await add('a', 'b')).toEqual(['a', 'b'])
  expect(await add('c', 'b', 'c', 'd')).toEqual(['c', 'd'])
  expect(await add()).toEqual([])
})
