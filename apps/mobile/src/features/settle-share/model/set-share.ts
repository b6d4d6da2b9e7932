import type { CalendarDate } from '@dueday/dates'
import { t } from 'i18next'
import { putShare } from '@/entities/split'
import { showToast } from '@/shared/lib/toasts'

export interface ShareRef {
  splitId: string
  date: CalendarDate
  /** Left out for one's own share. */
  email?: string
  /** Nothing was paid or waived yet, so that reopening it is an exact undo. */
  untouched: boolean
}

export async function setShare(share: ShareRef, state: 'paid' | 'waived' | 'open') {
  const { splitId, date, email } = share
  await putShare(splitId, date, { email, paid: state !== 'open', waived: state === 'waived' })
  const reopen = () => putShare(splitId, date, { email, paid: false })
  showToast(t(`splits:line.done.${state}`), { onUndo: share.untouched ? reopen : undefined })
}
