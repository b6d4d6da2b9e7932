import {
  businessProfileSchema,
  customerParamsSchema,
  customerQuerySchema,
  dashboardSchema,
  pageQuerySchema,
  pageSchema,
  payerSubscriptionSchema,
  providerSchema,
  settlementSchema,
  subscriptionDetailSchema,
} from '@dueday/api'
import { pageSettlements, readDashboard } from '../../service/billing/dashboard'
import { readProvider, saveProfile } from '../../service/billing/providers'
import { pageCustomers, readSubscription } from '../../service/billing/queries'
import type { Routes } from '../api'

export const providerRoutes: Routes = (api, context) => {
  api.get('/provider', { schema: { response: { 200: providerSchema } } }, ({ user }) =>
    readProvider(context, user.id),
  )

  api.put(
    '/provider',
    { schema: { body: businessProfileSchema, response: { 200: providerSchema } } },
    ({ user, body }) => saveProfile(context, user.id, body),
  )

  api.get('/provider/dashboard', { schema: { response: { 200: dashboardSchema } } }, ({ user }) =>
    readDashboard(context, user),
  )

  api.get(
    '/provider/settlements',
    { schema: { querystring: pageQuerySchema, response: { 200: pageSchema(settlementSchema) } } },
    ({ user, query }) => pageSettlements(context, user.id, query),
  )

  api.get(
    '/customers',
    {
      schema: {
        querystring: customerQuerySchema,
        response: { 200: pageSchema(payerSubscriptionSchema) },
      },
    },
    ({ user, query }) => pageCustomers(context, user.id, query),
  )

  api.get(
    '/customers/:subscriptionId',
    { schema: { params: customerParamsSchema, response: { 200: subscriptionDetailSchema } } },
    ({ user, params }) =>
      readSubscription(context, 'providerUserId', user.id, params.subscriptionId),
  )
}
