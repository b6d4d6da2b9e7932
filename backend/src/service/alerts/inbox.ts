import type { Notification, Page, PageQuery } from '@dueday/api'
import {
  findNotifications,
  listNotifications,
  setRead,
  toNotification,
} from '../../repository/notifications'
import type { Context } from '../context'
import { pageOf } from '../paging'
import type { Work } from '../work'

export async function listInbox(
  { db }: Context,
  userId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Notification>> {
  const rows = await listNotifications(db, userId, cursor?.split('_') ?? [], limit + 1)
  const { items, nextCursor } = pageOf(rows, limit, ({ day, id }) => `${day}_${id}`)
  return { items: items.map(toNotification), nextCursor }
}

export async function markRead(work: Work, userId: string, ids: string[]): Promise<void> {
  const own = await findNotifications(work.db, userId, ids)
  const unread = own.filter(({ read }) => !read).map(({ id }) => id)
  await setRead(work.db, unread)
  for (const id of unread) work.changed(userId, 'notification', id)
}
