export { InboxScreen as default } from '@/pages/inbox'
