import { reminderJob } from '../jobs/reminders'
import { findExpenses } from '../repository/expenses'
import { followReminderSettings } from '../service/expenses/reminders'
import { expenseRoutes } from '../transport/routes/expenses'
import { syncRoutes } from '../transport/routes/sync'
import type { Feature } from './feature'

export const expenses: Feature = {
  routes: [expenseRoutes, syncRoutes],
  jobs: [reminderJob],
  hooks: { profileChanged: followReminderSettings },
  feeds: {
    expense: async ({ db }, user, ids) =>
      (await findExpenses(db, ids))
        .filter(({ ownerId }) => ownerId === user.id)
        .map(({ expense }) => expense),
  },
}
