import {
  checkoutRequestSchema,
  checkoutSchema,
  checkoutStatusSchema,
  idParamsSchema,
  pageQuerySchema,
  pageSchema,
  payerSubscriptionSchema,
  subscriptionDetailSchema,
} from '@dueday/api'
import { cancelSubscription, markPaidElsewhere, retryNow } from '../../service/billing/actions'
import { openCheckout, readCheckout } from '../../service/billing/checkouts'
import { pageOwnSubscriptions, readSubscription } from '../../service/billing/queries'
import type { Routes } from '../api'

const params = idParamsSchema
const plain = { schema: { params, response: { 200: payerSubscriptionSchema } } }
const detailed = { schema: { params, response: { 200: subscriptionDetailSchema } } }

export const subscriptionRoutes: Routes = (api, context) => {
  api.post(
    '/checkouts',
    { schema: { body: checkoutRequestSchema, response: { 201: checkoutSchema } } },
    async ({ user, body }, reply) => reply.code(201).send(await openCheckout(context, user, body)),
  )

  api.get(
    '/checkouts/:id',
    { schema: { params, response: { 200: checkoutStatusSchema } } },
    ({ user, params: { id } }) => readCheckout(context, user.id, id),
  )

  api.get(
    '/subscriptions',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: pageSchema(payerSubscriptionSchema) },
      },
    },
    ({ user, query }) => pageOwnSubscriptions(context, user.id, query),
  )

  api.get('/subscriptions/:id', detailed, ({ user, params: { id } }) =>
    readSubscription(context, 'payerUserId', user.id, id),
  )

  api.post('/subscriptions/:id/cancel', plain, ({ user, params: { id } }) =>
    cancelSubscription(context, user.id, id),
  )

  api.post('/subscriptions/:id/retry', detailed, ({ user, params: { id } }) =>
    retryNow(context, user.id, id),
  )

  api.post('/subscriptions/:id/paid-elsewhere', plain, ({ user, params: { id } }) =>
    markPaidElsewhere(context, user.id, id),
  )
}
