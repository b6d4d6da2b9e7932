import { addDays, localDate, type CalendarDate } from '@dueday/dates'
import {
  currentFields,
  dueDatesFrom,
  nextAlertDay,
  nextDue,
  valueOn,
  type Expense,
  type ExpenseFields,
} from '@dueday/domain'
import type { ExpenseOutlook } from '../../repository/tables/expenses'
import { instantAt, nextReminderDay, reminderAt, type ReminderSettings } from '../zones'

/** The next day at whose end a trial is over or a date pays itself. */
function nextTurningDay(expense: Expense, fields: ExpenseFields, today: CalendarDate) {
  if (fields.status === 'trial') return fields.trialEndDate
  if (!fields.autoPay && !valueOn(expense.terms.autoPay, today)) return null
  for (const { date, state } of dueDatesFrom(expense, today, today)) {
    if (state === 'due') return date
  }
  return null
}

/** The expense's standing at `now`, given that its alerts through `alertedThrough` have gone. */
export function outlookAt(
  now: number,
  expense: Expense,
  owner: ReminderSettings,
  remindFrom: CalendarDate,
  alertedThrough: CalendarDate,
): ExpenseOutlook {
  const today = localDate(now, owner.timeZone)
  const fields = currentFields(expense, today)
  const alertDay = nextAlertDay(expense, { today, remindFrom }, alertedThrough)
  const turningDay = nextTurningDay(expense, fields, today)
  const wakeAt = Math.min(
    alertDay ? reminderAt(alertDay, owner) : Infinity,
    turningDay ? instantAt(addDays(turningDay, 1), 0, owner.timeZone) : Infinity,
  )
  return {
    status: fields.status,
    nextDueDate: nextDue(expense, today)?.date ?? null,
    remindFrom,
    wakeAt: wakeAt === Infinity ? null : wakeAt,
  }
}

/** After an edit, an alert whose moment has passed moves to the next reminder hour. */
export function outlookAfterEdit(
  now: number,
  expense: Expense,
  owner: ReminderSettings,
  previous?: ExpenseOutlook,
): ExpenseOutlook {
  const remindFrom = nextReminderDay(now, owner)
  const outlook = outlookAt(now, expense, owner, remindFrom, addDays(remindFrom, -1))
  // An alert that is only waiting for the job is not put off by the edit.
  if (!previous?.wakeAt || previous.wakeAt > now) return outlook
  return { ...outlook, remindFrom: previous.remindFrom, wakeAt: previous.wakeAt }
}
