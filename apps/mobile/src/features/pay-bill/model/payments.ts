import type { DueDate, DueDateEdit, Entry, Expense, PaymentState } from '@dueday/domain'
import { t } from 'i18next'
import { editExpense, markDueDates } from '@/entities/expense'
import { markSharePaid } from '@/entities/split'
import { dates } from '@/shared/lib/dates'
import { showToast } from '@/shared/lib/toasts'

export type Payable = Pick<Entry, 'source' | 'refId' | 'name' | 'date' | 'state' | 'amountMinor'>

export function payableOf({ id, name }: Expense, due: DueDate): Payable {
  return { source: 'expense', refId: id, name, ...due }
}

function write({ source, refId }: Payable, edit: DueDateEdit) {
  if (source === 'share') return markSharePaid(refId, edit.dueDate, edit.state === 'paid')
  return markDueDates(refId, [edit])
}

/** Pays, skips or reopens one date, and offers to put it back as it was. */
export async function setDueState(
  due: Payable,
  state: PaymentState,
  amountMinor = due.amountMinor,
) {
  const dueDate = due.date
  // Only a changed amount is written, or an unpaid date would stop following the price.
  const amount = (value: number) => amountMinor !== due.amountMinor && { amountMinor: value }
  await write(due, { dueDate, state, ...amount(amountMinor) })
  showToast(
    t(`bills:pay.done.${state}`, { name: due.name, date: dates.format(dueDate, 'short') }),
    {
      onUndo: () => write(due, { dueDate, state: due.state, ...amount(due.amountMinor) }),
    },
  )
}

export async function correctAmount(due: Payable, amountMinor: number) {
  const dueDate = due.date
  await write(due, { dueDate, amountMinor })
  showToast(t('bills:pay.done.corrected', { date: dates.format(dueDate, 'short') }), {
    onUndo: () => write(due, { dueDate, amountMinor: due.amountMinor }),
  })
}

function markAll(id: string, backlog: DueDate[], state: PaymentState) {
  return markDueDates(
    id,
    backlog.map(({ date }) => ({ dueDate: date, state })),
  )
}

export async function settleBacklog(id: string, backlog: DueDate[]) {
  await markAll(id, backlog, 'paid')
  showToast(t('bills:pay.settled', { count: backlog.length }), {
    onUndo: () => markAll(id, backlog, 'due'),
  })
}

/** Auto-pay holds from today, so the dates that the bank already paid are marked as well. */
export async function adoptAutoPay(id: string, backlog: DueDate[]) {
  await editExpense(id, { autoPay: true })
  await markAll(id, backlog, 'paid')
  showToast(t('bills:pay.autoPayOn'), {
    onUndo: async () => {
      await editExpense(id, { autoPay: false })
      await markAll(id, backlog, 'due')
    },
  })
}
