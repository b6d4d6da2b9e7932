import {
  dueDateParamsSchema,
  expenseDetailSchema,
  expensePatchSchema,
  expenseSummarySchema,
  idParamsSchema,
  newExpenseSchema,
  pageQuerySchema,
  pageSchema,
  paymentPutSchema,
  paymentRecordSchema,
} from '@dueday/api'
import type { FastifyReply } from 'fastify'
import { v7 as newId } from 'uuid'
import {
  listExpenses,
  removeExpense,
  saveExpense,
  showExpense,
} from '../../service/expenses/expenses'
import { listPayments, putPayment } from '../../service/expenses/payments'
import { noContent, type Routes } from '../api'

const params = idParamsSchema
const querystring = pageQuerySchema

export const expenseRoutes: Routes = (api, context) => {
  api.get(
    '/expenses',
    { schema: { querystring, response: { 200: pageSchema(expenseSummarySchema) } } },
    async ({ user, query }, reply) => {
      const json = await listExpenses(context, user.id, query)
      return (reply as FastifyReply).type('application/json; charset=utf-8').send(json)
    },
  )

  api.post(
    '/expenses',
    { schema: { body: newExpenseSchema, response: { 201: expenseDetailSchema } } },
    async ({ user, body: { id = newId(), ...fields } }, reply) =>
      reply.code(201).send(await saveExpense(context, user.id, id, { kind: 'create', fields })),
  )

  api.get(
    '/expenses/:id',
    { schema: { params, response: { 200: expenseDetailSchema } } },
    ({ user, params: { id } }) => showExpense(context, user, id),
  )

  api.patch(
    '/expenses/:id',
    { schema: { params, body: expensePatchSchema, response: { 200: expenseDetailSchema } } },
    ({ user, params: { id }, body: { editedAt, correction, ...fields } }) => {
      const at = editedAt === undefined ? undefined : Date.parse(editedAt)
      return saveExpense(context, user.id, id, { kind: 'change', fields, correction }, at)
    },
  )

  api.delete(
    '/expenses/:id',
    { schema: { params, response: noContent } },
    async ({ user, params: { id } }, reply) => {
      await removeExpense(context, user.id, id)
      return reply.code(204).send()
    },
  )

  api.get(
    '/expenses/:id/payments',
    { schema: { params, querystring, response: { 200: pageSchema(paymentRecordSchema) } } },
    ({ user, params: { id }, query }) => listPayments(context, user, id, query),
  )

  api.put(
    '/expenses/:id/payments/:dueDate',
    {
      schema: {
        params: dueDateParamsSchema,
        body: paymentPutSchema,
        response: { 200: paymentRecordSchema },
      },
    },
    ({ user, params: { id, dueDate }, body }) =>
      putPayment(context, user.id, id, { dueDate, ...body }),
  )
}
