import { budgetPutSchema, budgetReportSchema, monthParamsSchema } from '@dueday/api'
import { putBudget, readBudget, removeBudget } from '../../service/budgets/budgets'
import { noContent, type Routes } from '../api'

const schema = { params: monthParamsSchema, response: { 200: budgetReportSchema } }

export const budgetRoutes: Routes = (api, context) => {
  api.get('/budgets/:month', { schema }, ({ user, params }) =>
    readBudget(context, user, params.month),
  )

  api.put(
    '/budgets/:month',
    { schema: { ...schema, body: budgetPutSchema } },
    ({ user, params, body }) => putBudget(context, user, params.month, body),
  )

  api.delete(
    '/budgets/:month',
    { schema: { ...schema, response: noContent } },
    async ({ user, params }, reply) => {
      await removeBudget(context, user.id, params.month)
      return reply.code(204).send()
    },
  )
}
