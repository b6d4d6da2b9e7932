export { InboxButton } from './ui/inbox-button'
