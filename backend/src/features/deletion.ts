import { purgeJob } from '../jobs/purge'
import { deletionRoutes } from '../transport/routes/deletion'
import type { Feature } from './feature'

export const deletion: Feature = { routes: [deletionRoutes], jobs: [purgeJob] }
