import type { Job } from '../jobs/job'
import type { Feeds, Hooks } from '../service/feature'
import type { Routes } from '../transport/api'

/** One part of the product: its pieces from each layer, gathered for the server to wire up. */
export interface Feature {
  routes?: Routes[]
  jobs?: Job[]
  hooks?: Hooks
  feeds?: Feeds
}
