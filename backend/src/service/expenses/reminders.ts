import { localDate } from '@dueday/dates'
import { expenseAlerts } from '@dueday/domain'
import { claimWoken, lockExpensesOf, updateOutlooks } from '../../repository/expenses'
import type { UserRow } from '../../repository/tables/accounts'
import type { Context } from '../context'
import { transact, type Work } from '../work'
import { lastReminderDay } from '../zones'
import { outlookAfterEdit, outlookAt } from './outlook'

const BATCH_SIZE = 250

/**
 * Raises every alert of the woken expenses whose hour has come and whose date has not passed, which
 * is also the catch-up after downtime. Those that went before are dropped by their keys.
 */
export function remindBatch(context: Context): Promise<number> {
  return transact(context, async (work) => {
    const woken = await claimWoken(work.db, work.now, BATCH_SIZE)
    const outlooks = woken.map(({ stored: { expense, ownerId, outlook: before }, owner }) => {
      const { remindFrom } = before
      const today = localDate(work.now, owner.timeZone)
      const until = lastReminderDay(work.now, owner)
      for (const alert of expenseAlerts(expense, { today, remindFrom, until })) {
        work.alert(ownerId, alert)
      }
      const outlook = outlookAt(work.now, expense, owner, remindFrom, until)
      const { nextDueDate } = outlook
      // A date that paid itself counts towards the budget, also behind one that stays overdue.
      const mayHavePaid = expense.terms.autoPay.at(-1)?.value && (nextDueDate ?? today) < today
      if (nextDueDate !== before.nextDueDate || mayHavePaid) {
        work.changed(ownerId, 'expense', expense.id)
      }
      return { id: expense.id, ...outlook }
    })
    await updateOutlooks(work.db, outlooks)
    return woken.length
  })
}

export async function followReminderSettings(work: Work, before: UserRow, after: UserRow) {
  if (before.timeZone === after.timeZone && before.reminderHour === after.reminderHour) return
  const outlooks = (await lockExpensesOf(work.db, after.id)).map(({ expense, outlook }) => ({
    id: expense.id,
    ...outlookAfterEdit(work.now, expense, after, outlook),
  }))
  await updateOutlooks(work.db, outlooks)
}
