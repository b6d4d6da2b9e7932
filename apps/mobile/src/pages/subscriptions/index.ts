export { SubscriptionsScreen } from './ui/subscriptions-screen'
