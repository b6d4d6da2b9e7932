export { SubscribeScreen as default } from '@/pages/subscribe'
