import {
  idParamsSchema as params,
  newSplitSchema,
  pageQuerySchema,
  pageSchema,
  splitChangeSchema,
  splitMemberSchema,
  splitSchema,
} from '@dueday/api'
import {
  nudgeMember,
  removeMember,
  resendInvitation,
  withdrawInvitation,
} from '../../service/splits/members'
import {
  changeSplit,
  createSplit,
  listSplits,
  showSplit,
  stopSplit,
} from '../../service/splits/splits'
import { noContent, type Routes } from '../api'

const response = { 200: splitSchema }

const MEMBER_ACTIONS = {
  resend: resendInvitation,
  withdraw: withdrawInvitation,
  remove: removeMember,
  nudge: nudgeMember,
}

export const splitRoutes: Routes = (api, context) => {
  api.get(
    '/splits',
    { schema: { querystring: pageQuerySchema, response: { 200: pageSchema(splitSchema) } } },
    ({ user, query }) => listSplits(context, user.id, query),
  )

  api.post(
    '/splits',
    { schema: { body: newSplitSchema, response: { 201: splitSchema } } },
    async ({ user, ip, body }, reply) =>
      reply.code(201).send(await createSplit(context, { account: user.id, client: ip }, body)),
  )

  api.get('/splits/:id', { schema: { params, response } }, ({ user, params: { id } }) =>
    showSplit(context, user.id, id),
  )

  api.put(
    '/splits/:id',
    { schema: { params, body: splitChangeSchema, response } },
    ({ user, ip, params: { id }, body }) =>
      changeSplit(context, { account: user.id, client: ip }, id, body),
  )

  api.delete('/splits/:id', { schema: { params, response: noContent } }, async (request, reply) => {
    await stopSplit(context, request.user.id, request.params.id)
    return reply.code(204).send()
  })

  for (const [name, act] of Object.entries(MEMBER_ACTIONS)) {
    api.post(
      `/splits/:id/${name}`,
      { schema: { params, body: splitMemberSchema, response } },
      ({ user, ip, params: { id }, body }) =>
        act(context, { account: user.id, client: ip }, id, body.email),
    )
  }
}
