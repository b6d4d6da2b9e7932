import { notificationIdsSchema, notificationSchema, pageQuerySchema, pageSchema } from '@dueday/api'
import { listInbox, markRead } from '../../service/alerts/inbox'
import { transact } from '../../service/work'
import { noContent, type Routes } from '../api'

export const notificationRoutes: Routes = (api, context) => {
  api.get(
    '/notifications',
    { schema: { querystring: pageQuerySchema, response: { 200: pageSchema(notificationSchema) } } },
    ({ user, query }) => listInbox(context, user.id, query),
  )

  api.post(
    '/notifications/read',
    { schema: { body: notificationIdsSchema, response: noContent } },
    async ({ user, body }, reply) => {
      await transact(context, (work) => markRead(work, user.id, body.ids))
      return reply.code(204).send()
    },
  )
}
