import { deleteExpired, earliestExpiry } from '../repository/expired'
import type { Job } from './job'

export const expiryJob: Job = {
  name: 'expiry',
  nextAt: ({ db }) => earliestExpiry(db),
  runBatch: ({ transaction, clock }) => transaction((db) => deleteExpired(db, clock.now())),
}
