import { attachAsset } from '../attachments'
import { DECLINING_CARD, openStudio, subscribe } from '../billing'
import type { Account, Standin } from '../standin'

export const LONG_NAME = 'Electricity, water and heating for the flat on the 4th floor'

async function idOf(account: Account, path: string, field: string, value: unknown) {
  const { items } = await account.call('GET', path)
  return items.find((item: Record<string, unknown>) => item[field] === value).id as string
}

/** Adds to the demo's accounts what a sweep needs, and gives the ids that its paths name. */
export async function prepareRecords(standin: Standin) {
  const household = await standin.logIn('household@standin.test')
  const studio = await standin.logIn('studio@standin.test')
  const bill = (name: string) => idOf(household, '/expenses', 'name', name)
  const split = (name: string) => idOf(household, '/splits', 'name', name)
  const plan = (name: string) => idOf(studio, '/plans', 'name', name)
  const found = {
    sharedBill: await bill('Electricity'),
    overdueBill: await bill('Parking space'),
    pausedBill: await bill('Climbing gym'),
    ownSplit: await split('Electricity'),
    joinedSplit: await split('Cleaning'),
    invitation: await split('Family music plan'),
    activeSubscription: await idOf(household, '/subscriptions', 'state', 'active'),
    plan: await plan('Unlimited classes'),
    archivedPlan: await plan('Founding member'),
  }

  const ids = {
    ...found,
    attachment: await attachAsset(household, found.sharedBill, 'logo.png', 'Meter reading.png'),
    declinedSubscription: await subscribe(household, await plan('Saturday class'), DECLINING_CARD),
  }

  const newBusiness = await openStudio(standin)
  const newcomer = await standin.signUp()
  return { ids, accounts: { household, studio, newcomer, 'new business': newBusiness } }
}

export type Records = Awaited<ReturnType<typeof prepareRecords>>

/** Gives a name of 60 characters to one of everything that has a name. */
export async function lengthenNames(standin: Standin, { ids, accounts }: Records) {
  const { household, studio } = accounts
  const name = LONG_NAME
  await household.call('PATCH', `/expenses/${ids.sharedBill}`, { name })
  await household.call('PATCH', `/expenses/${ids.overdueBill}`, { name })
  await studio.call('PUT', '/provider', { businessName: name, payoutCurrency: 'USD' })
  for (const { id } of (await studio.call('GET', '/plans')).items.slice(1)) {
    await studio.call('PATCH', `/plans/${id}`, { name })
  }
  for (const role of ['household', 'flatmate', 'lodger']) {
    const person = await standin.logIn(`${role}@standin.test`)
    await person.call('PATCH', '/me', { displayName: name })
  }
}
