export { SubscriptionsScreen as default } from '@/pages/subscriptions'
