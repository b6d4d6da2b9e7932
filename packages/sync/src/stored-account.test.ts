// The fixture is what release 0.1.0 left on the phone of an account that had used every feature
// for six weeks, with the records that it showed then. It is never written again: a release that
// changes the format must still open it.
import { queuedEditSchema, syncedRecordSchemas } from '@dueday/api'
import { expect, test } from 'vitest'
import { keychain, shown, storage, writtenAt } from '../fixtures/0.1.0-whole.json'
import { isLedger, isText, listOf, openReplica } from '.'
import { idOf, memoryStorage } from './testing'

const NOW = Date.parse(writtenAt)
const DEVICE_NOW = NOW + 4000
const { user } = JSON.parse(keychain['dueday.session'])

async function open(stored = memoryStorage(storage)) {
  const requests = []
  const replica = await openReplica({
    user,
    storage: stored,
    deviceNow: () => DEVICE_NOW,
    newId: () => idOf(0),
    async send(request) {
      requests.push(request)
      return { now: NOW, refused: [], changes: {}, cursor: request.cursor, more: false }
    },
  })
  return { replica, requests, stored }
}

function expectEveryRecord({ records }) {
  const opened = Object.entries(syncedRecordSchemas).flatMap(([kind, schema]) => {
    expect(listOf(records, kind), kind).not.toEqual([])
    return listOf(records, kind).map((record) => [`${kind}:${record.id}`, schema.parse(record)])
  })
  const expected = Object.entries(shown).map(([name, text]) => [name, JSON.parse(text)])
  expect(opened).toHaveLength(expected.length)
  expect(Object.fromEntries(opened)).toMatchObject(Object.fromEntries(expected))
}

test('shows every record that release 0.1.0 showed, at this start and the next', async () => {
  const first = await open()
  expect(first.replica.getState()).toMatchObject({ user, loaded: true, trouble: undefined })
  expectEveryRecord(first.replica.getState())

  await first.replica.close('nothing')
  expectEveryRecord((await open(first.stored)).replica.getState())
})

test('keeps the clock, the zone and the ledger of reminders', async () => {
  const { replica } = await open()
  const ledger = await replica.readNote('reminders', isLedger)

  expect(replica.now()).toBe(NOW)
  expect(await replica.readNote('zone', isText)).toBe('Europe/Berlin')
  expect(Object.keys(ledger.shown)).toHaveLength(18)
  expect(ledger.pending).toHaveLength(64)
})

test('sends the waiting edits in order from the stored cursor, and keeps the refused one', async () => {
  const { replica, requests } = await open()
  await replica.sync()

  expect(requests).toMatchObject([{ cursor: 76 }])
  expect(requests[0].edits.map((edit) => queuedEditSchema.parse(edit))).toMatchObject([
    { kind: 'create', fields: { name: 'Water', amountMinor: 3200 }, at: NOW },
    { kind: 'change', fields: { amountMinor: 3300 }, correction: true },
    { kind: 'change', fields: { name: 'Car insurance' } },
    { kind: 'mark', dates: [{ dueDate: '2027-03-01', state: 'paid', amountMinor: 124_000 }] },
    { kind: 'delete' },
    { kind: 'read' },
  ])
  expect(replica.getState()).toMatchObject({
    waiting: [],
    refused: [{ subject: 'Manga 📚', refusal: { message: expect.any(String) } }],
  })
})
