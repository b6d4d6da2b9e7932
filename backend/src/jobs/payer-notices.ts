import { hasNotices } from '../repository/billing/payer-notices'
import { giveNotices } from '../service/billing/payer-notices'
import type { Job } from './job'

export const payerNoticeJob: Job = {
  name: 'payer notices',
  nextAt: async ({ db, clock }) => ((await hasNotices(db)) ? clock.now() : null),
  runBatch: giveNotices,
  followsRequests: true,
}
