import type { CheckoutRequest } from '@dueday/api'
import { api, ApiError, unwrap } from '@/shared/api'
import { syncNow } from '@/shared/store'

const byId = (id: string) => ({ params: { path: { id } } })

/** Null for a link that leads to no plan. */
export async function readOffer(planId: string) {
  try {
    return await unwrap(api.GET('/plans/{id}/offer', byId(planId)))
  } catch (error) {
    if (error instanceof ApiError && (error.status === 404 || error.status === 422)) return null
    throw error
  }
}

export const openCheckout = (body: CheckoutRequest) => unwrap(api.POST('/checkouts', { body }))

export const readCheckout = (id: string) => unwrap(api.GET('/checkouts/{id}', byId(id)))

export const readOwnSubscription = (id: string) => unwrap(api.GET('/subscriptions/{id}', byId(id)))

export const retryCharge = (id: string) =>
  unwrap(api.POST('/subscriptions/{id}/retry', byId(id))).finally(syncNow)

export const cancelOwnSubscription = (id: string) =>
  unwrap(api.POST('/subscriptions/{id}/cancel', byId(id))).finally(syncNow)
