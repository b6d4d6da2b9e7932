import type { Logger } from 'pino'
import type { Clock } from '../clock'
import type { BillingGateway } from '../gateways/billing'
import type { FileStore } from '../gateways/files'
import type { Mailer } from '../gateways/mailer'
import type { PushGateway } from '../gateways/push'
import type { Database } from '../repository/database/database'
import type { Feeds, Hooks } from './feature'

/** All that a service reaches the world through. */
export interface Context extends Database {
  clock: Clock
  log: Logger
  mailer: Mailer
  push: PushGateway
  billing: BillingGateway
  files: FileStore
  /** With no trailing slash. */
  publicUrl: string
  rateLimited: boolean
  hooks: Hooks[]
  feeds: Feeds
}
