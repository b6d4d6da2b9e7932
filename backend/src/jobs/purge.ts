import { DAY_MS } from '@dueday/dates'
import { earliest } from '../repository/database/earliest'
import { purgeUsers } from '../repository/deletion'
import type { Job } from './job'

// Users are promised 30 days. The two to spare keep that promise through an outage.
const PURGE_AFTER_MS = 28 * DAY_MS
const BATCH_SIZE = 100

export const purgeJob: Job = {
  name: 'purge',
  async nextAt({ db }) {
    const requestedAt = await earliest(db, 'users', 'deletionRequestedAt')
    return requestedAt === null ? null : requestedAt + PURGE_AFTER_MS
  },
  runBatch: ({ transaction, clock }) =>
    transaction((db) => purgeUsers(db, clock.now() - PURGE_AFTER_MS, BATCH_SIZE)),
}
