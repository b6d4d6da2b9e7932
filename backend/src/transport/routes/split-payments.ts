import {
  balanceSettlementSchema,
  dueDateParamsSchema,
  idParamsSchema as params,
  pageQuerySchema,
  pageSchema,
  sharePaymentPutSchema,
  sharePaymentSchema,
  splitSchema,
} from '@dueday/api'
import { listSharePayments } from '../../service/splits/payment-list'
import { putSharePayment, settleUp } from '../../service/splits/payments'
import type { Routes } from '../api'

export const splitPaymentRoutes: Routes = (api, context) => {
  api.get(
    '/splits/:id/payments',
    {
      schema: {
        params,
        querystring: pageQuerySchema,
        response: { 200: pageSchema(sharePaymentSchema) },
      },
    },
    ({ user, params: { id }, query }) => listSharePayments(context, user.id, id, query),
  )

  api.put(
    '/splits/:id/payments/:dueDate',
    {
      schema: {
        params: dueDateParamsSchema,
        body: sharePaymentPutSchema,
        response: { 200: sharePaymentSchema },
      },
    },
    ({ user, params: { id, dueDate }, body }) =>
      putSharePayment(context, user.id, id, dueDate, body),
  )

  api.post(
    '/splits/:id/settle',
    { schema: { params, body: balanceSettlementSchema, response: { 200: splitSchema } } },
    ({ user, params: { id }, body }) => settleUp(context, user.id, id, body),
  )
}
