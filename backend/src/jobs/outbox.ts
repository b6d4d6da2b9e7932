import { nextDeliveryAt } from '../repository/outbox'
import { deliverBatch } from '../service/alerts/outbox'
import type { Job } from './job'

export const outboxJobs = (['mail', 'push'] as const).map((channel): Job => ({
  name: channel,
  nextAt: ({ db }) => nextDeliveryAt(db, channel),
  runBatch: (context) => deliverBatch(context, channel),
  followsRequests: true,
}))
