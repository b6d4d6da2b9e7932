import { StoreFullError, type NewEdit } from '@dueday/sync'
import { t } from 'i18next'
import { ApiError } from '@/shared/api'
import { currentReplica, currentScheduler } from './lifecycle'

/** Making the request at once would hold up the frame that shows the edit. */
const SYNC_DELAY_MS = 150

/** A refusal by the device itself, which screens show as they do the server's. */
export class LocalError extends ApiError {
  constructor(code: string, message: string) {
    super(409, { code, message })
  }
}

/** Resolves when the store shows all that the server had at the call, or the sync failed. Never rejects. */
export async function syncNow(): Promise<void> {
  await currentScheduler()?.request()
}

/** Resolves once the edit is stored and shows. Sync follows behind. */
export async function queueEdit(edit: NewEdit, subject?: string): Promise<void> {
  const replica = currentReplica()
  if (!replica) throw new Error('Nobody is signed in')
  try {
    await replica.edit(edit, subject)
  } catch (error) {
    throw error instanceof StoreFullError ? new LocalError('full', t('sync:cannotSave')) : error
  }
  setTimeout(syncNow, SYNC_DELAY_MS)
}
