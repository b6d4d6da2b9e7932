import { v7 as newId } from 'uuid'
import type { Context } from '../context'
import type { Work } from '../work'
import { notFound } from '../refusal'
import { transactAs } from '../accounts/users'
import type { BusinessProfile, Provider } from '@dueday/api'
import { findProviderOf, saveProvider } from '../../repository/billing/providers'
import { listPayersOf } from '../../repository/billing/subscriptions'
import { showToPayer } from './changes'

export async function readProvider({ db }: Context, userId: string): Promise<Provider> {
  const provider = await findProviderOf(db, userId)
  if (!provider) throw notFound('business profile')
  return { ...provider, userId }
}

/** Payers' phones hold the names of the business and the plan. */
export async function showRenaming(work: Work, providerId: string, planId?: string) {
  for (const subscription of await listPayersOf(work.db, providerId, planId)) {
    showToPayer(work, subscription)
  }
}

export function saveProfile(context: Context, userId: string, profile: BusinessProfile) {
  return transactAs(context, userId, async (work): Promise<Provider> => {
    const before = await findProviderOf(work.db, userId)
    const id = newId()
    const settlementAccountRef = `acct_${id}`
    const provider = await saveProvider(work.db, { id, userId, settlementAccountRef, ...profile })
    if (before && before.businessName !== profile.businessName) await showRenaming(work, before.id)
    return { ...provider, userId }
  })
}
