import type { Work } from '../work'
import type { UserRow } from '../../repository/tables/accounts'
import { deleteCheckoutsOf } from '../../repository/billing/checkouts'
import { updatePlansOf } from '../../repository/billing/plans'
import { findProviderOf, updateProvider } from '../../repository/billing/providers'
import {
  listSubscriptionIds,
  listSubscriptions,
  lockSubscriptions,
  setPayer,
  type SubscriptionFilter,
} from '../../repository/billing/subscriptions'
import { deleteTotal } from '../../repository/billing/totals'
import { forgetAlerts } from '../deletion/forget-alerts'
import { cancelLocked } from './actions'
import { changesIn } from './changes'
import { payerColumns } from './customer-search'
import { showRenaming } from './providers'
import { plannedReminders, planRetryReminder } from './reminders'
import { FIGURES } from './totals'

const CANCELLED_AT_ONCE = 500
const FOLLOWED = ['displayName', 'timeZone', 'reminderHour'] as const

/** A payer's name is kept on their subscriptions for search, and their reminders as instants. */
export async function followProfile(work: Work, old: UserRow, payer: UserRow): Promise<void> {
  if (FOLLOWED.every((field) => old[field] === payer[field])) return
  const records = await lockSubscriptions(
    work.db,
    await listSubscriptionIds(work.db, { payerUserId: payer.id }),
  )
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

async function cancelAll(work: Work, userId: string, filter: SubscriptionFilter): Promise<void> {
  const ids = (await listSubscriptionIds(work.db, { ...filter, liveOnly: true })).reverse()
  while (ids.length > 0) {
    const records = await lockSubscriptions(work.db, ids.splice(0, CANCELLED_AT_ONCE))
    await changesIn(work, (changes) =>
      records.forEach((record) => cancelLocked(changes, record, userId)),
    )
  }
}

/** The provider keeps the subscription and its charges, with nothing that says whose they were. */
async function erasePayer(work: Work, payerUserId: string): Promise<void> {
  const { db } = work
  // First, so that no checkout can complete behind the cancellations.
  await deleteCheckoutsOf(db, payerUserId)
  await cancelAll(work, payerUserId, { payerUserId })
  for (const { providerId } of await listSubscriptions(db, { payerUserId })) {
    await deleteTotal(db, { providerId, figure: FIGURES.activeOfPayer, bucket: payerUserId })
  }
  await setPayer(db, payerUserId, {
    payerUserId: null,
    payerEmail: '',
    payerName: '',
    searchText: '',
  })
}

/** Settlements stay, and payers keep what they paid, under names that say nothing of the provider. */
async function eraseProvider(work: Work, userId: string): Promise<void> {
  const { db, now } = work
  const provider = await findProviderOf(db, userId)
  if (!provider) return
  const providerId = provider.id
  await updatePlansOf(db, providerId, { archivedAt: now })
  await forgetAlerts(work, await listSubscriptionIds(db, { providerId }))
  // The last alert names the plan, so that payers know what ended, but no longer the business.
  await updateProvider(db, providerId, { businessName: 'Closed business' })
  await cancelAll(work, userId, { providerId })
  await updatePlansOf(db, providerId, { name: 'Closed plan', description: null })
  await updateProvider(db, providerId, { userId: null, settlementAccountRef: '' })
  await showRenaming(work, providerId)
}

export async function eraseBilling(work: Work, { id: userId }: UserRow): Promise<void> {
  await eraseProvider(work, userId)
  await erasePayer(work, userId)
}
