import { earliest } from '../repository/database/earliest'
import { remindOfShares } from '../service/splits/reminders'
import type { Job } from './job'

export const shareReminderJob: Job = {
  name: 'share reminders',
  nextAt: ({ db }) => earliest(db, 'splitUsers', 'wakeAt'),
  runBatch: remindOfShares,
}
