import { outboxJobs } from '../jobs/outbox'
import { findNotifications } from '../repository/notifications'
import { notificationRoutes } from '../transport/routes/notifications'
import type { Feature } from './feature'

export const alerts: Feature = {
  routes: [notificationRoutes],
  jobs: outboxJobs,
  feeds: { notification: ({ db }, user, ids) => findNotifications(db, user.id, ids) },
}
