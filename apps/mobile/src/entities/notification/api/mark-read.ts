import { getStore, queueEdit } from '@/shared/store'

export async function markRead(ids: string[]): Promise<void> {
  const notifications = getStore().records?.notification
  const unread = ids.filter((id) => notifications?.get(id)?.read === false)
  if (unread.length > 0) await queueEdit({ kind: 'read', ids: unread })
}
