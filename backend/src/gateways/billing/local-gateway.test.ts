import { migrate } from '../../repository/database/migrate'
import { describeBillingGateway } from '../../testing/billing-gateway-contract'
import { openTestDatabase } from '../../testing/database'
import { createLocalBillingGateway } from './local-gateway'
import { CARD_TOKENS } from './test-card'

describeBillingGateway('The local gateway', async () => {
  const { database } = await openTestDatabase()
  await migrate(database.db)
  return { gateway: createLocalBillingGateway(database, { now: () => 0 }), cards: CARD_TOKENS }
})
