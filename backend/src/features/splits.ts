import { shareReminderJob } from '../jobs/share-reminders'
import { findSplits } from '../repository/splits'
import { eraseSplitData } from '../service/splits/erase'
import { followBill, followProfile, reachInvitee } from '../service/splits/follow'
import { viewsFor } from '../service/splits/views'
import { splitInvitationRoutes } from '../transport/routes/split-invitations'
import { splitPaymentRoutes } from '../transport/routes/split-payments'
import { splitRoutes } from '../transport/routes/splits'
import type { Feature } from './feature'

export const splits: Feature = {
  routes: [splitRoutes, splitInvitationRoutes, splitPaymentRoutes],
  jobs: [shareReminderJob],
  hooks: {
    expenseChanged: (work, _owner, _before, after) => followBill(work, after.id, after),
    expenseDeleting: (work, _owner, { id }) => followBill(work, id, null),
    profileChanged: followProfile,
    addressVerified: reachInvitee,
    erase: eraseSplitData,
  },
  feeds: {
    split: async (context, user, ids) =>
      viewsFor(context, await findSplits(context.db, ids), user.id),
  },
}
