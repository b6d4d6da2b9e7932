// The fixture is what release 0.1.0 left in AsyncStorage. It is never written again: a release
// that changes the format must still open it.
import { queuedEditSchema, syncedRecordSchemas } from '@dueday/api'
import { dueDatesIn } from '@dueday/domain'
import { expect, test } from 'vitest'
import stored from '../fixtures/0.1.0.json'
import { isLedger, isText, listOf, openReplica } from '.'
import { idOf, memoryStorage, USER } from './testing'

const NOW = Date.parse('2027-03-15T08:00:00Z')

test('a store of release 0.1.0 opens whole, and sends its queue', async () => {
  const requests = []
  const replica = await openReplica({
    user: { ...USER, displayName: 'As at sign-in' },
    storage: memoryStorage(stored),
    deviceNow: () => NOW + 55_000,
    newId: () => idOf(0),
    async send(request) {
      requests.push(request)
      return { now: NOW, refused: [], changes: {}, cursor: request.cursor, more: false }
    },
  })

  const { records, ...state } = replica.getState()
  expect(state).toMatchObject({ user: USER, loaded: true, trouble: undefined })
  expect(state.refused).toMatchObject([{ subject: 'Parking' }])
  for (const [kind, schema] of Object.entries(syncedRecordSchemas)) {
    for (const record of listOf(records, kind)) expect(schema.parse(record)).toEqual(record)
  }
  expect(listOf(records, 'expense')).toMatchObject([
    { name: 'Flat' },
    { name: 'Manga 📚', note: 'Ask about\nthe yearly plan' },
    { name: 'Water' },
  ])
  const range = { from: '2027-01-01', through: '2027-04-30' }
  expect(dueDatesIn(records.expense.get(idOf(1)), range, '2027-03-15')).toMatchObject([
    { date: '2027-01-31', state: 'paid', amountMinor: 120_000 },
    { date: '2027-02-28', state: 'paid', amountMinor: 119_000 },
    { date: '2027-03-31', state: 'skipped' },
    { date: '2027-04-30', state: 'due', amountMinor: 125_000 },
  ])
  expect(listOf(records, 'notification')).toMatchObject([{ read: true }])
  expect(replica.now()).toBe(NOW + 60_000)
  expect(await replica.readNote('zone', isText)).toBe('UTC')
  expect(Object.keys((await replica.readNote('reminders', isLedger)).shown)).toHaveLength(1)

  await replica.sync()

  expect(requests).toMatchObject([{ cursor: 12 }])
  const kinds = requests[0].edits.map((edit) => queuedEditSchema.parse(edit).kind)
  expect(kinds).toEqual(['create', 'change', 'mark', 'delete', 'read'])
})
