import { localDate } from '@dueday/dates'
import { alertSlot, type Alert } from '@dueday/domain'
import { findInSlots, rewordNotifications } from '../../repository/notifications'
import type { Recipient } from '../../repository/users'
import type { Work } from '../work'

/** Such an alert says how things stand, so an earlier one of its day has become untrue. */
export const isRestated = ({ type }: Alert) => type === 'share_changed'

/** Brings today's alerts up to date where their slots are taken. Nothing rings a second time. */
export async function restateAlerts(work: Work, later: { user: Recipient; alert: Alert }[]) {
  if (later.length === 0) return
  const rows = later.map(({ user, alert }) => ({
    userId: user.id,
    day: localDate(work.now, user.timeZone),
    slot: alertSlot(alert),
    wording: { message: alert.message, params: JSON.stringify(alert.params), read: 0 },
  }))
  const placeOf = (row: { userId: string; day: string; slot: string }) =>
    row.userId + row.day + row.slot
  const wordings = new Map(rows.map((row) => [placeOf(row), row.wording]))
  const reworded = (await findInSlots(work.db, rows)).flatMap((row) => {
    const wording = wordings.get(placeOf(row))
    if (!wording) return []
    work.changed(row.userId, 'notification', row.id)
    return { id: row.id, ...wording }
  })
  await rewordNotifications(work.db, reworded)
}
