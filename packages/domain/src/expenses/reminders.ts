import { laterDate, type CalendarDate } from '@dueday/dates'
import { dueAlert, trialAlerts, type AlertWindow, type PlannedAlert } from '../alerts'
import { dueDatesFrom } from './due-dates'
import { currentFields, type Expense } from './expense'
import { valueOn } from './terms'

/** An expense's `due_soon` alerts for the open dates still to come, in order of their days. Lazy. */
export function* expenseDueAlerts(
  expense: Expense,
  window: Omit<AlertWindow, 'until'>,
): Generator<PlannedAlert> {
  const { id: refId, name, reminderLeadDays, terms } = expense
  const from = laterDate(window.today, window.remindFrom)
  for (const { date, state, amountMinor, currency } of dueDatesFrom(expense, from, window.today)) {
    if (state !== 'due') continue
    const message = valueOn(terms.autoPay, date) ? 'billPaysItself' : 'billDue'
    const params = { name, amountMinor, currency }
    yield* dueAlert({ topic: 'expense', refId, message, params }, date, reminderLeadDays, window)
  }
}

export function expenseTrialAlerts(
  expense: Expense,
  window: Omit<AlertWindow, 'until'>,
): PlannedAlert[] {
  const { name, status, trialEndDate, amountMinor, currency } = currentFields(expense, window.today)
  if (status !== 'trial' || !trialEndDate) return []
  const params = { name, amountMinor, currency }
  const subject = { topic: 'expense', refId: expense.id, message: 'trialEnding', params } as const
  return trialAlerts(subject, trialEndDate, window)
}

/** Every alert of an expense whose day is in the window. */
export function expenseAlerts(expense: Expense, window: AlertWindow): PlannedAlert[] {
  const alerts = expenseTrialAlerts(expense, window).filter(({ day }) => day <= window.until)
  for (const alert of expenseDueAlerts(expense, window)) {
    if (alert.day > window.until) break
    alerts.push(alert)
  }
  return alerts
}

/** The day of the expense's first alert after `day`. */
export function nextAlertDay(
  expense: Expense,
  window: Omit<AlertWindow, 'until'>,
  day: CalendarDate,
) {
  const trialDay = expenseTrialAlerts(expense, window).find((alert) => alert.day > day)?.day
  for (const alert of expenseDueAlerts(expense, window)) {
    if (alert.day > day) return trialDay && trialDay < alert.day ? trialDay : alert.day
  }
  return trialDay
}
