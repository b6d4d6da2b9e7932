import { discardAttachments } from '../service/attachments/attachments'
import { attachmentRoutes } from '../transport/routes/attachments'
import type { Feature } from './feature'

export const attachments: Feature = {
  routes: [attachmentRoutes],
  hooks: {
    expenseDeleting: (work, owner, expense) => discardAttachments(work, owner.id, expense.id),
    erase: (work, user) => discardAttachments(work, user.id),
  },
}
