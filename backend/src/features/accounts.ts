import { expiryJob } from '../jobs/expiry'
import { findUsers } from '../repository/users'
import { toUser } from '../service/accounts/users'
import { accountRoutes } from '../transport/routes/accounts'
import { healthRoutes } from '../transport/routes/health'
import type { Feature } from './feature'

export const accounts: Feature = {
  routes: [healthRoutes, accountRoutes],
  jobs: [expiryJob],
  // Read again, because the profile may have changed since the request's session was checked.
  feeds: { user: async ({ db }, { id }) => (await findUsers(db, [id])).map(toUser) },
}
