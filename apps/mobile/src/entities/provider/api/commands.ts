import type { BusinessProfile, NewPlan, Plan, PlanPatch } from '@dueday/api'
import { api, queryClient, unwrap } from '@/shared/api'
import { providerKey } from './live-query'

export async function saveBusiness(body: BusinessProfile) {
  queryClient.setQueryData(providerKey('business'), await unwrap(api.PUT('/provider', { body })))
}

function keepPlan(plan: Plan) {
  queryClient.setQueryData(providerKey('plan', plan.id), plan)
  return plan
}

export const createPlan = (body: NewPlan) => unwrap(api.POST('/plans', { body })).then(keepPlan)

export const changePlan = (id: string, body: PlanPatch) =>
  unwrap(api.PATCH('/plans/{id}', { params: { path: { id } }, body })).then(keepPlan)

// A refusal means that the subscription has moved on, so it is read again either way.
const actOnCustomer = (action: 'cancel' | 'paid-elsewhere') => (id: string) =>
  unwrap(api.POST(`/subscriptions/{id}/${action}`, { params: { path: { id } } })).finally(() =>
    queryClient.invalidateQueries({ queryKey: providerKey('customer', id) }),
  )

export const cancelCustomer = actOnCustomer('cancel')
export const markPaidElsewhere = actOnCustomer('paid-elsewhere')
