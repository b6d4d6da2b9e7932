import type { CustomerQuery } from '@dueday/api'
import { api, unwrap } from '@/shared/api'
import { useLiveQuery, usePagedQuery } from './live-query'

/** Null for an account that has no business profile yet. */
export const readBusiness = () =>
  unwrap(api.GET('/provider')).catch((error) =>
    error.status === 404 ? null : Promise.reject(error),
  )

export const useBusiness = () => useLiveQuery(['business'], readBusiness)

export const useDashboard = () =>
  useLiveQuery(['dashboard'], () => unwrap(api.GET('/provider/dashboard')))

export const useSettlements = () =>
  usePagedQuery(['settlements'], (query) =>
    unwrap(api.GET('/provider/settlements', { params: { query } })),
  )

export const usePlans = () =>
  usePagedQuery(['plans'], (query) => unwrap(api.GET('/plans', { params: { query } })))

export const usePlan = (id: string) =>
  useLiveQuery(['plan', id], () => unwrap(api.GET('/plans/{id}', { params: { path: { id } } })))

export const useCustomers = (filter: Pick<CustomerQuery, 'state' | 'search'>) =>
  usePagedQuery(['customers', filter], (page) =>
    unwrap(api.GET('/customers', { params: { query: { ...page, ...filter } } })),
  )

export const useCustomer = (subscriptionId: string) =>
  useLiveQuery(['customer', subscriptionId], () =>
    unwrap(api.GET('/customers/{subscriptionId}', { params: { path: { subscriptionId } } })),
  )
