import type { Notification } from '@dueday/api'
import { DAY_MS, localDate } from '@dueday/dates'
import { plannedAlerts, type PersonalData } from '@dueday/domain'
import { isObject, shaped } from '../shapes'

/** Longer than the longest lead time, after which a key cannot be planned again. */
const REMEMBERED_MS = 35 * DAY_MS
/** An alert older than this is left to the inbox. */
const NEWS_MS = 7 * DAY_MS

/** What one phone has shown and will show. */
export interface Ledger {
  /** When each key was shown, by the server's clock. */
  shown: Record<string, number>
  /** `ringsAt` is by the device's clock, which is the one that its alarms follow. */
  pending: { id: string; ringsAt: number; keys: string[] }[]
}

export const isLedger = shaped<Ledger>({ shown: isObject, pending: Array.isArray })

/** The keys still worth remembering, with `keys` added. */
export function withShown(shown: Ledger['shown'], keys: string[], now: number): Ledger['shown'] {
  return Object.fromEntries([
    ...keys.map((key) => [key, now]),
    ...Object.entries(shown).filter(([, at]) => at > now - REMEMBERED_MS),
  ])
}

/** The inbox's recent alerts that this phone has not shown. */
export function unshownAlerts(inbox: Notification[], shown: Ledger['shown'], now: number) {
  return inbox.filter(
    ({ keys, sentAt }) => Date.parse(sentAt) > now - NEWS_MS && !keys.some((key) => key in shown),
  )
}

/** Leaves out what was read elsewhere, and reminders of what was paid or dropped since. */
export function stillNews(alerts: Notification[], data: PersonalData, now: number) {
  const unread = alerts.filter(({ read }) => !read)
  const isReminder = ({ type }: Notification) => type === 'due_soon' || type === 'trial_ending'
  if (!unread.some(isReminder)) return unread
  const today = localDate(now, data.timeZone)
  const named = new Set(unread.map(({ refId }) => refId))
  const expenses = data.expenses.filter(({ id }) => named.has(id))
  const standing = plannedAlerts({ ...data, expenses }, { today, remindFrom: today, until: today })
  const standingKeys = new Set(standing.map(({ key }) => key))
  return unread.filter(
    (alert) => !isReminder(alert) || alert.keys.some((key) => standingKeys.has(key)),
  )
}
