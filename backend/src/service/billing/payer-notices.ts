import { takeNotices } from '../../repository/billing/payer-notices'
import { findSubscriptions } from '../../repository/billing/subscriptions'
import type { Context } from '../context'
import { forgetAlertsIn } from '../deletion/forget-alerts'
import { transact } from '../work'
import { tellPayerOfEnd } from './alerts'
import { showToPayer } from './changes'

const BATCH_SIZE = 250

export const CLOSED_BUSINESS = 'Closed business'

/**
 * Passes a renaming or a closing on to a batch of payers. A provider may have any number, so the
 * request itself only leaves a notice for each.
 */
export function giveNotices(context: Context): Promise<number> {
  return transact(context, async (work) => {
    const notices = await takeNotices(work.db, BATCH_SIZE)
    const endedPlans = new Map(notices.map(({ id, endedPlanName }) => [id, endedPlanName]))
    const records = await findSubscriptions(work.db, [...endedPlans.keys()])

    const ofClosed = records.filter(({ providerUserId }) => providerUserId === null)
    await forgetAlertsIn(
      work,
      ofClosed.flatMap(({ payerUserId }) => payerUserId ?? []),
      ofClosed.map(({ id }) => id),
      ({ business }) => business !== CLOSED_BUSINESS,
    )
    for (const record of records) {
      showToPayer(work, record)
      // The last alert names the plan, so that the payer knows what ended, but not the business.
      const planName = endedPlans.get(record.id)
      if (planName) tellPayerOfEnd(work, { ...record, planName })
    }
    return notices.length
  })
}
