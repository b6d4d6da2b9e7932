export { markRead } from './api/mark-read'
export { useNotifications, useUnreadCount } from './model/hooks'
