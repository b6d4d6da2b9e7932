import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { MAX_EDITS_PER_SYNC, type Notification, type SyncResponse } from '@dueday/api'
import { billFields } from '@dueday/sync/testing'
import { account } from '../support/http'
import type { Installation } from '../support/installation'
import { checkDelivered } from './deliveries'

const BILL = billFields({ cycle: 'weekly', startDate: '2027-01-14', reminderLeadDays: 1 })

/** A user with many bills, whose reminders all go on Wednesdays from the second week on. */
export async function openHousehold(site: Installation, email: string) {
  const owner = await account(site, email, 'signup')
  const edits = Array.from({ length: MAX_EDITS_PER_SYNC }, () => ({
    id: randomUUID(),
    at: 0,
    kind: 'create',
    expenseId: randomUUID(),
    fields: BILL,
  }))
  const { refused } = await owner.call<SyncResponse>('POST', '/sync', {
    cursor: 0,
    sentAt: 0,
    edits,
  })
  assert.deepEqual(refused, [])

  /** Each bill has one reminder a week. Returns how many there are. */
  return async function check(weeks: number) {
    const { user, list } = await account(site, email, 'login')
    const inbox = await list<Notification>('/notifications')
    const occasions = new Map(edits.map(({ expenseId }): [string, string[]] => [expenseId, []]))
    for (const { refId, keys } of inbox) occasions.get(refId)?.push(keys.join())
    for (const keys of occasions.values()) {
      assert.equal(keys.length, weeks, `A bill has ${keys.length} reminders after ${weeks} weeks`)
      assert.equal(new Set(keys).size, weeks, 'A due date has two reminders')
    }
    checkDelivered(site, user, inbox)
    return inbox.length
  }
}
