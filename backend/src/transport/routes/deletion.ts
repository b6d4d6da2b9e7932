import { requestDeletion } from '../../service/deletion/request'
import { noContent, type Routes } from '../api'

export const deletionRoutes: Routes = (api, context) => {
  api.post('/account/delete', { schema: { response: noContent } }, async ({ user }, reply) => {
    await requestDeletion(context, user.id)
    return reply.code(204).send()
  })
}
