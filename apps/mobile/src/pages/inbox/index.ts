export { InboxScreen } from './ui/inbox-screen'
