import { isPostgres } from '../repository/database/dialect'
import { earliest } from '../repository/database/earliest'
import { remindBatch } from '../service/expenses/reminders'
import type { Job } from './job'

// PostgreSQL takes longer over a batch than this process does, and has other cores to do it on.
const BATCHES_AT_ONCE = 2

export const reminderJob: Job = {
  name: 'reminders',
  nextAt: ({ db }) => earliest(db, 'expenses', 'wakeAt'),
  async runBatch(context) {
    const length = isPostgres(context.db) ? BATCHES_AT_ONCE : 1
    const sizes = await Promise.all(Array.from({ length }, () => remindBatch(context)))
    return sizes.reduce((sum, size) => sum + size)
  },
}
