import assert from 'node:assert/strict'
import type { Notification, User } from '@dueday/api'
import type { Installation } from '../support/installation'

const idsSentTo = (deliveries: { to: string; id: string }[], recipient: string) =>
  new Set(deliveries.flatMap(({ to, id }) => (to === recipient ? id : [])))

/** Every alert left the server. One that was under way in a crash may go again, under the same id. */
export function checkDelivered({ outside }: Installation, user: User, inbox: Notification[]) {
  const pushed = idsSentTo(outside.pushes, user.id)
  const unpushed = inbox.filter(({ id }) => !pushed.has(id)).length
  assert.equal(unpushed, 0, `${unpushed} alerts were never pushed`)
  assert.equal(pushed.size, inbox.length, 'An alert was pushed that is not in the inbox')

  const toMail = inbox.filter(({ type }) => type.startsWith('charge_')).length
  const mailed = idsSentTo(outside.mails, user.email).size
  assert.equal(mailed, toMail, `${mailed} mails for ${toMail} alerts about charges`)
}

export function countRepeats(deliveries: { id: string }[]): number {
  return deliveries.length - new Set(deliveries.map(({ id }) => id)).size
}
