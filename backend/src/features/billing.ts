import { collectionJob } from '../jobs/collection'
import { payerNoticeJob } from '../jobs/payer-notices'
import { eraseBilling } from '../service/billing/deletion'
import { followProfile } from '../service/billing/payer-profile'
import { subscriptionFeed } from '../service/billing/queries'
import { checkoutPageRoutes } from '../transport/checkout/routes'
import { planRoutes } from '../transport/routes/plans'
import { providerRoutes } from '../transport/routes/provider'
import { subscriptionRoutes } from '../transport/routes/subscriptions'
import type { Feature } from './feature'

export const billing: Feature = {
  routes: [providerRoutes, planRoutes, subscriptionRoutes, checkoutPageRoutes],
  jobs: [collectionJob, payerNoticeJob],
  hooks: { profileChanged: followProfile, erase: eraseBilling },
  feeds: { subscription: subscriptionFeed },
}
