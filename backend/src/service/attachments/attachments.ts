import { MAX_ATTACHMENTS, type Attachment, type Page, type UploadQuery } from '@dueday/api'
import { v7 as newId } from 'uuid'
import {
  copyAttachmentIds,
  deleteAttachments,
  findAttachment,
  findAttachments,
  insertAttachment,
} from '../../repository/attachments'
import { transactAs } from '../accounts/users'
import type { Context } from '../context'
import { ownExpense } from '../expenses/expenses'
import { notFound } from '../refusal'
import type { Work } from '../work'
import { fileRefusal, type Content } from './content'

export async function ownAttachment({ db }: Pick<Context, 'db'>, ownerId: string, id: string) {
  const attachment = await findAttachment(db, id)
  if (attachment?.ownerId !== ownerId) throw notFound('attachment')
  return attachment
}

export async function listAttachments(
  context: Context,
  ownerId: string,
  expenseId: string,
): Promise<Page<Attachment>> {
  await ownExpense(context, ownerId, expenseId)
  return { items: await findAttachments(context.db, ownerId, expenseId), nextCursor: null }
}

export async function openAttachment(context: Context, ownerId: string, id: string) {
  const attachment = await ownAttachment(context, ownerId, id)
  const bytes = await context.files.get(context.db, attachment.storageKey)
  if (!bytes) throw notFound('attachment')
  return { ...attachment, bytes }
}

export function addAttachment(
  context: Context,
  ownerId: string,
  { id = newId(), expenseId, name, kind }: UploadQuery & { name: string },
  { bytes, mime }: Content,
): Promise<Attachment> {
  const storageKey = newId()
  return transactAs(context, ownerId, async ({ db }) => {
    const { attachmentIds } = await ownExpense({ db }, ownerId, expenseId)
    if (await findAttachment(db, id)) return ownAttachment({ db }, ownerId, id)
    if (attachmentIds.length >= MAX_ATTACHMENTS) {
      throw fileRefusal('conflict', 'too_many_attachments')
    }
    const sizeBytes = bytes.length
    const attachment = { id, ownerId, expenseId, name, kind, mime, sizeBytes, storageKey }
    await insertAttachment(db, attachment)
    await copyAttachmentIds(db, ownerId, expenseId)
    await context.files.put(db, storageKey, bytes)
    return attachment
  })
}

async function discard({ context, db }: Work, attachments: Attachment[]): Promise<void> {
  const ids = attachments.map(({ id }) => id)
  const keys = attachments.map(({ storageKey }) => storageKey)
  await deleteAttachments(db, ids)
  await context.files.remove(db, keys)
}

export function removeAttachment(context: Context, ownerId: string, id: string): Promise<void> {
  return transactAs(context, ownerId, async (work) => {
    const attachment = await ownAttachment(work, ownerId, id)
    await discard(work, [attachment])
    await copyAttachmentIds(work.db, ownerId, attachment.expenseId)
  })
}

/** Those of one expense, or without `expenseId` all of the owner's. */
export async function discardAttachments(work: Work, ownerId: string, expenseId?: string) {
  await discard(work, await findAttachments(work.db, ownerId, expenseId))
}
