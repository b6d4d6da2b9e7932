import {
  idParamsSchema,
  newPlanSchema,
  pageQuerySchema,
  pageSchema,
  planOfferSchema,
  planPatchSchema,
  planSchema,
} from '@dueday/api'
import { readOffer } from '../../service/billing/offers'
import { changePlan, createPlan, pagePlans, readPlan } from '../../service/billing/plans'
import type { Routes } from '../api'

const params = idParamsSchema
const response = { 200: planSchema }

export const planRoutes: Routes = (api, context) => {
  api.get(
    '/plans',
    { schema: { querystring: pageQuerySchema, response: { 200: pageSchema(planSchema) } } },
    ({ user, query }) => pagePlans(context, user.id, query),
  )

  api.post(
    '/plans',
    { schema: { body: newPlanSchema, response: { 201: planSchema } } },
    async ({ user, body }, reply) => reply.code(201).send(await createPlan(context, user.id, body)),
  )

  api.get('/plans/:id', { schema: { params, response } }, ({ user, params: { id } }) =>
    readPlan(context, user.id, id),
  )

  api.patch(
    '/plans/:id',
    { schema: { params, body: planPatchSchema, response } },
    ({ user, params: { id }, body }) => changePlan(context, user.id, id, body),
  )

  api.get(
    '/plans/:id/offer',
    { schema: { params, response: { 200: planOfferSchema } } },
    ({ user, params: { id } }) => readOffer(context, user, id),
  )
}
