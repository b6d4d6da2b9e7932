import { z } from 'zod'
import type { Routes } from '../api'

export const healthRoutes: Routes = (api) => {
  api.get(
    '/health',
    { config: { public: true }, schema: { response: { 200: z.object({ ok: z.boolean() }) } } },
    async () => ({ ok: true }),
  )
}
