import { expenseRecordSchema } from '@dueday/api'
import { DAY_MS, HOUR_MS } from '@dueday/dates'
import { CATEGORIES, PAYMENT_STATES } from '@dueday/domain'
import { billFields } from '@dueday/sync/testing'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { openAccount, startSyncServer } from '../../testing/synced-account'

const DUE_DATES = ['2027-12-31', '2028-01-31']

const changes = fc.oneof(
  fc.record({ name: fc.stringMatching(/^[a-z]{1,8}$/) }),
  fc.record({ amountMinor: fc.integer({ min: 1, max: 99_999 }) }),
  fc.record({ currency: fc.constantFrom('USD', 'EUR', 'JPY') }),
  fc.record({ cycle: fc.constantFrom('weekly', 'monthly'), customDays: fc.constant(null) }),
  fc.record({ cycle: fc.constant('custom'), customDays: fc.integer({ min: 1, max: 90 }) }),
  fc.record({ category: fc.constantFrom(...CATEGORIES), autoPay: fc.boolean() }),
  fc.record({ status: fc.constantFrom('active', 'paused'), reminderLeadDays: fc.nat(30) }),
  fc.record({ startDate: fc.constantFrom('2027-01-31', '2027-02-05') }),
)
const network = fc.constantFrom('up', 'up', 'request-lost', 'reply-lost', 'sent-twice')
const action = (weight, kind, model = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...model }),
})
const step = fc.record({
  device: fc.nat(2),
  bill: fc.nat(5),
  pause: fc.constantFrom(1000, 60_000, 5 * HOUR_MS),
  action: fc.oneof(
    action(1, 'add'),
    action(9, 'change', { changes }),
    action(4, 'mark', {
      dueDate: fc.constantFrom(...DUE_DATES),
      state: fc.constantFrom(...PAYMENT_STATES),
    }),
    action(1, 'remove'),
    action(6, 'sync', { network }),
    action(2, 'crashInSync', { writes: fc.nat(5) }),
    action(2, 'restart'),
    action(1, 'setClock', { clockError: fc.constantFrom(-DAY_MS, 0, DAY_MS) }),
  ),
})

/** Steps run in true time order, so the latest edit of a field is simply the last one here. */
async function perform(device, { action: act, bill }, expected) {
  const ids = [...device.expenses().keys()]
  const id = ids.sort((a, b) => expected.order.indexOf(a) - expected.order.indexOf(b))[
    bill % ids.length
  ]
  const model = expected.bills.get(id)

  if (act.kind === 'add') {
    const added = await device.add()
    expected.order.push(added)
    expected.bills.set(added, { fields: billFields(), marks: {} })
  } else if (act.kind === 'sync') {
    device.network = act.network
    await device.sync().catch((error) => expect(error.message).toMatch(/was lost/))
    device.network = 'up'
  } else if (act.kind === 'crashInSync') {
    let writesLeft = act.writes
    device.storage.beforeWrite = () => {
      if ((writesLeft -= 1) < 0) throw new Error('The app was killed')
    }
    await device.sync().catch((error) => expect(error.message).toMatch(/was killed/))
    device.storage.beforeWrite = () => {}
    await device.restart()
  } else if (act.kind === 'restart') {
    await device.restart()
  } else if (act.kind === 'setClock') {
    if (device.state().waiting.length === 0) device.clockError = act.clockError
  } else if (id && act.kind === 'change') {
    Object.assign(model?.fields ?? {}, await device.change(id, act.changes))
  } else if (id && act.kind === 'mark') {
    await device.mark(id, act.dueDate, act.state)
    if (model) model.marks[act.dueDate] = act.state
  } else if (id) {
    await device.remove(id)
    expected.bills.delete(id)
  }
}

test('three devices end with the same valid rows, and each field holds its latest edit', async () => {
  const server = await startSyncServer()
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 50 }), async (steps) => {
      const account = await openAccount(server)
      const devices = await Promise.all([-DAY_MS, 0, DAY_MS].map((error) => account.device(error)))
      const expected = { order: [], bills: new Map() }
      for (const _ of [1, 2]) await perform(devices[0], { action: { kind: 'add' } }, expected)
      for (const device of devices) await device.sync()

      for (const each of steps) {
        await account.wait(each.pause)
        await perform(devices[each.device], each, expected)
      }
      for (const device of [...devices, ...devices]) await device.sync()

      const fresh = await account.device()
      await fresh.sync()
      for (const device of devices) {
        await device.restart()
        expect(device.state()).toMatchObject({ waiting: [], refused: [] })
        expect(device.expenses()).toEqual(fresh.expenses())
      }
      const rows = [...fresh.expenses().values()].map((row) => expenseRecordSchema.parse(row))
      const statesOf = (marks) =>
        Object.fromEntries(Object.entries(marks).map(([date, { state }]) => [date, state]))
      expect(
        new Map(
          rows.map(({ id, marks }) => [id, { fields: fresh.fields(id), marks: statesOf(marks) }]),
        ),
      ).toEqual(expected.bills)
    }),
    { seed: 11, numRuns: 20, endOnFailure: true },
  )
}, 180_000)
