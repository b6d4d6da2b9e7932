import type { Attachment } from '@dueday/api'
import type { Db } from './database/database'
import { isOneOf } from './database/dialect'

export function findAttachment(db: Db, id: string): Promise<Attachment | undefined> {
  return db.selectFrom('attachments').selectAll().where('id', '=', id).executeTakeFirst()
}

/** Oldest first. Without `expenseId`, all that the owner has. */
export function findAttachments(db: Db, ownerId: string, expenseId?: string) {
  const owned = db.selectFrom('attachments').selectAll().where('ownerId', '=', ownerId)
  const chosen = expenseId ? owned.where('expenseId', '=', expenseId) : owned
  return chosen.orderBy('storageKey').execute()
}

export async function insertAttachment(db: Db, attachment: Attachment): Promise<void> {
  await db.insertInto('attachments').values(attachment).execute()
}

export async function deleteAttachments(db: Db, ids: string[]): Promise<void> {
  await db
    .deleteFrom('attachments')
    .where(isOneOf(db, 'id', ids))
    .execute()
}

/** Copies the ids to the expense's row, so that a list of expenses needs no join. */
export async function copyAttachmentIds(db: Db, ownerId: string, expenseId: string) {
  const ids = (await findAttachments(db, ownerId, expenseId)).map(({ id }) => id)
  const attachmentIds = JSON.stringify(ids)
  await db.updateTable('expenses').set({ attachmentIds }).where('id', '=', expenseId).execute()
}
