import {
  idParamsSchema as params,
  invitationAnswerSchema as body,
  invitationSchema,
  splitSchema,
} from '@dueday/api'
import {
  acceptInvitation,
  declineInvitation,
  leaveSplit,
  showInvitation,
} from '../../service/splits/answers'
import { noContent, type Routes } from '../api'

export const splitInvitationRoutes: Routes = (api, context) => {
  // A POST though it only reads, to keep the token out of addresses that proxies log.
  api.post(
    '/splits/:id/invitation',
    { schema: { params, body, response: { 200: invitationSchema } } },
    (request) => showInvitation(context, request.user.id, request.params.id, request.body?.token),
  )

  api.post(
    '/splits/:id/accept',
    { schema: { params, body, response: { 200: splitSchema } } },
    (request) => acceptInvitation(context, request.user.id, request.params.id, request.body?.token),
  )

  api.post(
    '/splits/:id/decline',
    { schema: { params, body, response: noContent } },
    async (request, reply) => {
      await declineInvitation(context, request.user.id, request.params.id, request.body?.token)
      return reply.code(204).send()
    },
  )

  api.post(
    '/splits/:id/leave',
    { schema: { params, response: noContent } },
    async (request, reply) => {
      await leaveSplit(context, request.user.id, request.params.id)
      return reply.code(204).send()
    },
  )
}
