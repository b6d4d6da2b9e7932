import { setPayer } from '../../repository/billing/subscription-updates'
import { lockSubscriptionsOf } from '../../repository/billing/subscriptions'
import type { UserRow } from '../../repository/tables/accounts'
import type { Work } from '../work'
import { changesIn } from './changes'
import { payerColumns } from './customer-search'
import { plannedReminders, planRetryReminder } from './reminders'

const FOLLOWED = ['displayName', 'timeZone', 'reminderHour'] as const

/** A payer's name is kept on their subscriptions for search, and their reminders as instants. */
export async function followProfile(work: Work, old: UserRow, payer: UserRow): Promise<void> {
  if (FOLLOWED.every((field) => old[field] === payer[field])) return
  const records = await lockSubscriptionsOf(work.db, payer.id)
  if (records.length === 0) return
  await setPayer(work.db, payer.id, payerColumns(payer))
  await changesIn(work, (changes) => {
    for (const before of records) {
      const record = changes.update(before, plannedReminders(before, work.now))
      if (record.retryReminderAt !== null) planRetryReminder(changes, record)
      changes.show(record)
    }
  })
}
