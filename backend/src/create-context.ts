import { systemClock } from './clock'
import { features } from './features'
import { createLocalBillingGateway } from './gateways/billing'
import { databaseFileStore } from './gateways/files'
import { consoleMailer } from './gateways/mailer'
import { createLocalPushGateway } from './gateways/push'
import { createLog } from './log'
import type { Database } from './repository/database/database'
import type { Context } from './service/context'

const PUSHES_KEPT = 100

/** Where the gateways are chosen. Each is the local one unless it is given. */
export function createContext(database: Database, given: Partial<Context> = {}): Context {
  const { clock = systemClock } = given
  return {
    ...database,
    clock,
    log: createLog(),
    mailer: consoleMailer,
    push: createLocalPushGateway(PUSHES_KEPT),
    billing: createLocalBillingGateway(database, clock),
    files: databaseFileStore,
    publicUrl: 'http://localhost',
    rateLimited: true,
    hooks: features.flatMap(({ hooks }) => hooks ?? []),
    feeds: Object.assign({}, ...features.map(({ feeds }) => feeds)),
    ...given,
  }
}
