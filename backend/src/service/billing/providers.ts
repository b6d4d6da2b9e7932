import type { BusinessProfile, Provider } from '@dueday/api'
import { v7 as newId } from 'uuid'
import { insertRenamingNotices } from '../../repository/billing/payer-notices'
import { findProviderOf, saveProvider } from '../../repository/billing/providers'
import { transactAs } from '../accounts/users'
import type { Context } from '../context'
import { notFound } from '../refusal'

export async function readProvider({ db }: Context, userId: string): Promise<Provider> {
  const provider = await findProviderOf(db, userId)
  if (!provider) throw notFound('business profile')
  return { ...provider, userId }
}

export function saveProfile(context: Context, userId: string, profile: BusinessProfile) {
  return transactAs(context, userId, async (work): Promise<Provider> => {
    const before = await findProviderOf(work.db, userId)
    const id = newId()
    const settlementAccountRef = `acct_${id}`
    const provider = await saveProvider(work.db, { id, userId, settlementAccountRef, ...profile })
    if (before && before.businessName !== profile.businessName) {
      // Payers' phones hold the name.
      await insertRenamingNotices(work.db, before.id)
    }
    return { ...provider, userId }
  })
}
