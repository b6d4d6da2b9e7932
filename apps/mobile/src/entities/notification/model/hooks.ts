import type { Notification } from '@dueday/api'
import { useMemo } from 'react'
import { useRecords } from '@/shared/store'

/** Newest first. */
export function useNotifications(): Notification[] {
  const notifications = useRecords('notification')
  return useMemo(
    () => [...notifications].sort((a, b) => Date.parse(b.sentAt) - Date.parse(a.sentAt)),
    [notifications],
  )
}

export function useUnreadCount(): number {
  return useRecords('notification').filter(({ read }) => !read).length
}
