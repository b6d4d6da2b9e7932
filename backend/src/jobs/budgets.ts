import { earliest } from '../repository/database/earliest'
import { checkBudgets } from '../service/budgets/watch'
import type { Job } from './job'

export const budgetJob: Job = {
  name: 'budgets',
  nextAt: ({ db }) => earliest(db, 'budgetWatches', 'wakeAt'),
  runBatch: checkBudgets,
  followsRequests: true,
}
