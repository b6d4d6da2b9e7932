import { DAY_MS, HOUR_MS } from '@dueday/dates'
import { StoreFullError } from '@dueday/sync'
import { beforeEach, expect, test } from 'vitest'
import { openAccount } from '../../testing/synced-account'

let account
let phone
let tablet
let rent

const syncBoth = async () => {
  for (const device of [phone, tablet, phone]) await device.sync()
}

beforeEach(async () => {
  account = await openAccount()
  phone = await account.device()
  tablet = await account.device()
  rent = await phone.add()
  await syncBoth()
})

test('a payment marked offline is still paid after a restart and a sync', async () => {
  await phone.mark(rent, '2027-01-31')
  await phone.restart()
  expect(phone.expenses().get(rent).marks['2027-01-31'].state).toBe('paid')

  await phone.sync()

  expect(await account.get(`/expenses/${rent}`)).toMatchObject({ nextDueDate: '2027-02-28' })
})

test('three bills added offline arrive as exactly three, though a reply is lost', async () => {
  for (const name of ['Gym', 'Phone', 'Water']) await phone.add({ name })
  phone.network = 'reply-lost'
  await expect(phone.sync()).rejects.toThrow('lost')
  phone.network = 'up'
  await syncBoth()

  expect(tablet.names()).toEqual(['Gym', 'Phone', 'Rent', 'Water'])
})

test('an edit sent again does not undo a later one with the same stamp', async () => {
  await phone.change(rent, { name: 'Flat' })
  phone.network = 'reply-lost'
  await expect(phone.sync()).rejects.toThrow('lost')
  phone.network = 'up'
  await tablet.change(rent, { name: 'House' })
  await tablet.sync()
  await syncBoth()

  expect(phone.names()).toEqual(['House'])
})

test('the edit made last wins, though the earlier one comes later from a clock that is ahead', async () => {
  phone.clockError = 400 * DAY_MS
  await phone.change(rent, { name: 'Flat', amountMinor: 5 })
  await account.wait(HOUR_MS)
  await tablet.change(rent, { name: 'House', currency: 'JPY' })
  await tablet.sync()
  await syncBoth()

  expect(phone.fields(rent)).toMatchObject({ name: 'House', amountMinor: 120_000, currency: 'JPY' })
})

test('a deletion beats a later edit, without a complaint', async () => {
  await tablet.remove(rent)
  await tablet.sync()
  await account.wait(HOUR_MS)
  await phone.change(rent, { name: 'Flat' })
  await syncBoth()

  expect([phone.names(), tablet.names(), phone.state().refused]).toEqual([[], [], []])
})

test('a refused edit is kept to be shown, and holds up no other', async () => {
  await phone.change(rent, { name: 'N'.repeat(61) })
  await phone.add({ name: 'Gym' })
  await syncBoth()
  await phone.restart()

  expect([phone.names(), tablet.names()]).toEqual([
    ['Gym', 'Rent'],
    ['Gym', 'Rent'],
  ])
  expect(phone.state()).toMatchObject({ waiting: [], refused: [{ edit: { expenseId: rent } }] })
})

test('a sync with nothing changed is one request under 1 KB, and redraws nothing', async () => {
  const { records } = phone.state()
  phone.exchanges.length = 0

  await phone.sync()

  expect(phone.exchanges).toHaveLength(1)
  expect(JSON.stringify(phone.exchanges).length).toBeLessThan(300)
  expect(phone.state().records).toBe(records)
})

test('a record keeps its identity while others change', async () => {
  await phone.change(rent, { name: 'Flat' })
  const edited = phone.expenses().get(rent)
  await phone.add()
  expect(phone.expenses().get(rent)).toBe(edited)
})

test('a phone that was away for months catches up, page by page', async () => {
  await phone.change(rent, { note: 'Written before leaving' })
  for (const _ of [1, 2]) {
    await account.wait(80 * DAY_MS)
    await tablet.sync()
  }

  for (let n = 0; n < 1100; n += 1)
    await tablet.add({ startDate: '2028-01-01', note: 'é'.repeat(2000) })
  for (const device of [tablet, phone, tablet]) await device.sync()

  expect(phone.exchanges.some(({ response }) => response.more)).toBe(true)
  expect(phone.expenses().size).toBe(1101)
  expect(phone.expenses()).toEqual(tablet.expenses())
  expect(tablet.fields(rent).note).toBe('Written before leaving')
}, 120_000)

test('a cursor from before a restore makes the phone start afresh', async () => {
  const head = [...phone.storage.values.keys()].find((key) => key.endsWith(':head'))
  const { shards } = JSON.parse(phone.storage.values.get(head))
  phone.storage.values.set(head, JSON.stringify({ cursor: 1_000_000, shards }))
  await phone.restart()
  await tablet.remove(rent)
  await tablet.add({ name: 'Gym' })
  await tablet.sync()

  await phone.sync()

  expect(phone.names()).toEqual(['Gym'])
})

test('a full store gives up its cache for an edit, and fills it again when there is room', async () => {
  phone.storage.quota = phone.storage.size()
  await phone.change(rent, { name: 'Flat' })
  expect(phone.state().trouble).toBe('full')
  await expect(phone.add({ note: 'x'.repeat(2000) })).rejects.toThrow(StoreFullError)
  expect(phone.names()).toEqual(['Flat'])

  phone.storage.quota = Infinity
  await phone.restart()
  await phone.sync()
  await phone.restart()

  expect([phone.names(), phone.state().trouble]).toEqual([['Flat'], undefined])
})

test('a damaged edit is reported, and the others are sent', async () => {
  await phone.add({ name: 'Gym' })
  await phone.add({ name: 'Water' })
  const key = [...phone.storage.values.keys()].find((each) => each.includes(':edit:'))
  phone.storage.values.set(key, '{"edit":')
  await phone.restart()
  await syncBoth()

  expect([tablet.names(), phone.state().trouble]).toEqual([['Rent', 'Water'], 'editDamaged'])
})
