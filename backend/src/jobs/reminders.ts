import { earliest } from '../repository/database/earliest'
import { remindBatch } from '../service/expenses/reminders'
import type { Job } from './job'

export const reminderJob: Job = {
  name: 'reminders',
  nextAt: ({ db }) => earliest(db, 'expenses', 'wakeAt'),
  runBatch: remindBatch,
}
