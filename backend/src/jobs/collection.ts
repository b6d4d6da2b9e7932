import { earliest } from '../repository/database/earliest'
import { collectorOf } from '../service/billing/collector'
import type { Job } from './job'

export const collectionJob: Job = {
  name: 'collection',
  // Calls in flight count as due work, so whoever waits for the job also waits for their answers.
  nextAt: async (context) =>
    collectorOf(context).isBusy()
      ? context.clock.now()
      : earliest(context.db, 'subscriptions', 'dueAt'),
  runBatch: (context) => collectorOf(context).sweep(),
  finish: (context) => collectorOf(context).finish(),
}
