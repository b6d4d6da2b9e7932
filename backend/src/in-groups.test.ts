import { expect, it, vi } from 'vitest'
import { inGroups } from './in-groups'

it('writes calls of one moment together, and gives each its own result', async () => {
  const groups = []
  const double = inGroups(async (items) => {
    groups.push(items)
    return items.map((item) => item * 2)
  })
  expect(await Promise.all([1, 2, 3].map(double))).toEqual([2, 4, 6])
  expect(groups).toEqual([[1, 2, 3]])
})

it('fails only the call that cannot be written', async () => {
  const write = inGroups(async (items) => {
    if (items.includes(3)) throw new Error('broken')
    return items
  })
  const outcomes = await Promise.allSettled([1, 2, 3, 4, 5].map(write))
  expect(outcomes.map(({ value, reason }) => value ?? reason.message)).toEqual([
    1,
    2,
    'broken',
    4,
    5,
  ])
})

it('fails a whole group at once while the database is away', async () => {
  const tryWrite = vi.fn().mockRejectedValue(Object.assign(new Error(), { code: 'SQLITE_FULL' }))
  const outcomes = await Promise.allSettled([1, 2, 3].map(inGroups(tryWrite)))
  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'rejected'])
  expect(tryWrite).toHaveBeenCalledOnce()
})

it('writes a full group beside one that is held up', async () => {
  let release
  const held = new Promise((resolve) => (release = resolve))
  const write = inGroups(async (items) => (items.includes(0) ? held.then(() => items) : items))
  const items = Array.from({ length: 600 }, (_, index) => index)
  const calls = items.map(write)
  expect(await calls[499]).toBe(499)
  release()
  expect(await Promise.all(calls)).toEqual(items)
})
