import { healthSchema } from '@dueday/api'
import { checkHealth } from '../../service/health'
import type { Routes } from '../api'

export const healthRoutes: Routes = (api, context) => {
  api.get(
    '/health',
    { config: { public: true }, schema: { response: { 200: healthSchema } } },
    () => checkHealth(context),
  )
}
