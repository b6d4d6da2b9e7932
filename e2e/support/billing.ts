import type { Account, Standin } from './standin'

export const APPROVING_CARD = '4242 4242 4242 4242'
export const DECLINING_CARD = '4000 0000 0000 0002'

/** An account in provider mode, with its business set up. */
export async function openStudio(standin: Standin) {
  const provider = await standin.signUp({ mode: 'provider' })
  await provider.call('PUT', '/provider', { businessName: 'Studio', payoutCurrency: 'USD' })
  return provider
}

export const addPlan = (provider: Account, fields: Record<string, unknown> = {}) =>
  provider.call('POST', '/plans', {
    name: 'Yoga',
    amountMinor: 4500,
    interval: 'monthly',
    ...fields,
  })

/** Goes through checkout without the app, and gives the subscription's id. */
export async function subscribe(payer: Account, planId: string, cardNumber = APPROVING_CARD) {
  const { id, url } = await payer.call('POST', '/checkouts', { planId })
  const body = new URLSearchParams({ cardNumber, expiry: '12/39', cvc: '123' })
  await fetch(url, { method: 'POST', body })
  return (await payer.call('GET', `/checkouts/${id}`)).subscriptionId as string
}
