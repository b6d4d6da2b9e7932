import { bill, inboxAlert } from '@dueday/sync/testing'
import { screen } from '@testing-library/react-native'
import { system } from 'expo-notifications'
import { Platform } from 'react-native'
import { deleteExpense, editExpense, markDueDates } from '@/entities/expense'
import { signOut } from '@/entities/session'
import { syncNow } from '@/shared/store'
import { addRent, App, phone, reviewed, signIn, withPhone } from '../testing/phone'

jest.mock('expo-notifications', () => require('../testing/fake-notifications'))
jest.mock('expo-secure-store', () => require('@/shared/testing/fake-secure-store'))

withPhone()

const requests = () => [...system.pending.values()].sort((a, b) => a.trigger.date - b.trigger.date)
const pending = () =>
  requests().map(({ trigger, content }) =>
    [new Date(trigger.date).toISOString().slice(0, 16), content.title, content.body].join(' | '),
  )
const OPEN_APP =
  'Open Dueday to keep your reminders coming | More bills are coming up, and this is the last reminder set on this phone.'

test('a bill added offline is scheduled for a year, on the reminders channel', async () => {
  await signIn()
  await addRent()

  expect(pending()).toEqual([
    '2027-01-28T09:00 | Rent is due Sun, Jan 31 | $1,200.00 to pay.',
    '2027-04-27T09:00 | Rent is due Fri, Apr 30 | $1,200.00 to pay.',
    '2027-07-28T09:00 | Rent is due Sat, Jul 31 | $1,200.00 to pay.',
    '2027-10-28T09:00 | Rent is due Sun, Oct 31 | $1,200.00 to pay.',
    `2028-01-28T09:00 | ${OPEN_APP}`,
  ])
  expect(system.channels.get(requests()[0].trigger.channelId).name).toBe('Reminders')
})

test('an edit moves and rewords them', async () => {
  await signIn()
  const id = await addRent()
  await reviewed(() => editExpense(id, { reminderLeadDays: 1, cycle: 'yearly' }))
  await reviewed(() => editExpense(id, { name: 'Flat', amountMinor: 99 }))

  expect(pending()).toEqual([
    '2027-01-30T09:00 | Flat is due Sun, Jan 31 | $0.99 to pay.',
    `2028-01-30T09:00 | ${OPEN_APP}`,
  ])
})

test('a payment takes its reminder away, undoing it brings it back, and deleting leaves none', async () => {
  await signIn()
  const id = await addRent()
  const all = pending()

  await reviewed(() => markDueDates(id, [{ dueDate: '2027-01-31', state: 'paid' }]))
  expect(pending()).toEqual(all.slice(1))
  await reviewed(() => markDueDates(id, [{ dueDate: '2027-01-31', state: 'due' }]))
  expect(pending()).toEqual(all)
  await reviewed(() => deleteExpense(id))
  expect(pending()).toEqual([])
})

test.each([
  ['signing out', () => signOut()],
  [
    'the deletion of the account elsewhere',
    () => {
      phone.server.failure = [401, { code: 'account_deleted', message: 'Deleted.' }]
      return syncNow()
    },
  ],
])('%s clears them', async (_, end) => {
  await signIn()
  await addRent()
  expect(pending()).toHaveLength(5)

  await reviewed(end)

  expect(pending()).toEqual([])
})

test('200 bills share one notification a day, and the 64th asks to open the app', async () => {
  const startDate = (n) => `2027-02-${String((n % 25) + 1).padStart(2, '0')}`
  const bills = Array.from({ length: 200 }, (_, n) =>
    bill(n, { name: `Bill ${n}`, startDate: startDate(n), reminderLeadDays: 0 }),
  )
  phone.server.send('expense', ...bills)
  await signIn()

  const all = pending()
  expect(all).toHaveLength(64)
  // The 41 days within two months are sure of a place. What room is left goes to the soonest.
  expect(all[0]).toBe('2027-02-01T09:00 | Bill 0 is due Mon, Feb 1 | $1,200.00 to pay.')
  expect(all.slice(0, 24).every((line) => line.endsWith('to pay.'))).toBe(true)
  expect(all[24]).toBe(
    '2027-02-04T09:00 | 8 reminders | Bill 3 is due Thu, Feb 4\nBill 28 is due Thu, Feb 4\nBill 53 is due Thu, Feb 4\nBill 78 is due Thu, Feb 4\nand 4 more',
  )
  expect(all[63]).toBe(`2027-03-18T09:00 | ${OPEN_APP}`)
})

test('an alert that a sync brings shows once, and those there at sign-in do not', async () => {
  phone.server.send('notification', inboxAlert(1), inboxAlert(2))
  await signIn()
  expect(system.shown).toEqual([])

  for (const _ of ['new', 'repeated']) {
    phone.server.send('notification', inboxAlert(3))
    await reviewed(syncNow)
  }

  expect(system.shown.map(({ content }) => content.data.alert.refId)).toEqual([inboxAlert(3).refId])
  expect(system.shown[0].trigger).toEqual(Platform.OS === 'ios' ? null : { channelId: 'reminders' })
})

test('a tap opens the record, once', async () => {
  await signIn()
  const refId = await addRent()

  system.tapped = { notification: { request: requests()[0] } }
  screen.rerender(<App />)
  screen.rerender(<App />)

  expect(phone.onOpen.mock.calls).toEqual([[expect.objectContaining({ topic: 'expense', refId })]])
})
