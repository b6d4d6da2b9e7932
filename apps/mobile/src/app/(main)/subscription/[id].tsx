export { SubscriptionDetailScreen as default } from '@/pages/subscription-detail'
