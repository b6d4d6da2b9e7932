export { SubscribeScreen } from './ui/subscribe-screen'
