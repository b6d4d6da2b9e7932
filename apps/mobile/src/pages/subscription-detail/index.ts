export { SubscriptionDetailScreen } from './ui/subscription-detail-screen'
