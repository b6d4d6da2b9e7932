import { syncRequestSchema, syncResponseSchema } from '@dueday/api'
import { pullChanges } from '../../service/sync/pull'
import { pushEdits } from '../../service/sync/push'
import type { Routes } from '../api'

export const syncRoutes: Routes = (api, context) => {
  api.post(
    '/sync',
    {
      config: { allowedWhileDeleting: true },
      schema: { body: syncRequestSchema, response: { 200: syncResponseSchema } },
    },
    async ({ user, body }) => {
      const refused = await pushEdits(context, user.id, body)
      const pulled = await pullChanges(context, user, body.cursor)
      return { now: context.clock.now(), refused, ...pulled }
    },
  )
}
