import { cancellation } from '@dueday/domain'
import { deleteCheckoutsOf } from '../../repository/billing/checkouts'
import { insertClosingNotices } from '../../repository/billing/payer-notices'
import { updatePlansOf } from '../../repository/billing/plans'
import { findProviderOf, updateProvider } from '../../repository/billing/providers'
import { endSubscriptionsOf, setPayer } from '../../repository/billing/subscription-updates'
import { lockSubscriptionsOf } from '../../repository/billing/subscriptions'
import { deleteTotals } from '../../repository/billing/totals'
import type { UserRow } from '../../repository/tables/accounts'
import type { Work } from '../work'
import { cancelLocked } from './actions'
import { changesIn, NO_COMING_WORK } from './changes'
import { CLOSED_BUSINESS } from './payer-notices'
import { FIGURES } from './totals'

const NOBODY = { payerUserId: null, payerEmail: '', payerName: '', searchText: '' }

/** The provider keeps the subscription and its charges, with nothing that says whose they were. */
async function erasePayer(work: Work, payerUserId: string): Promise<void> {
  const { db } = work
  await deleteCheckoutsOf(db, payerUserId)
  const records = await lockSubscriptionsOf(db, payerUserId)
  await changesIn(work, (changes) => {
    for (const record of records) {
      if (record.endedAt === null) cancelLocked(changes, record, payerUserId)
    }
  })
  for (const providerId of new Set(records.map((record) => record.providerId))) {
    await deleteTotals(db, { providerId, figure: FIGURES.activeOfPayer, bucket: payerUserId })
  }
  await setPayer(db, payerUserId, NOBODY)
}

/** Settlements stay, and payers keep what they paid, under names that say nothing of the provider. */
async function eraseProvider({ db, now }: Work, userId: string): Promise<void> {
  const provider = await findProviderOf(db, userId)
  if (!provider) return
  const providerId = provider.id
  // First, so that nobody subscribes behind the cancellations.
  await updatePlansOf(db, providerId, { archivedAt: now })
  await insertClosingNotices(db, providerId)
  await endSubscriptionsOf(db, providerId, { ...cancellation(now), ...NO_COMING_WORK })
  await deleteTotals(db, { providerId })
  await updatePlansOf(db, providerId, { name: 'Closed plan', description: null })
  await updateProvider(db, providerId, {
    userId: null,
    businessName: CLOSED_BUSINESS,
    settlementAccountRef: '',
  })
}

export async function eraseBilling(work: Work, { id: userId }: UserRow): Promise<void> {
  await eraseProvider(work, userId)
  await erasePayer(work, userId)
}
