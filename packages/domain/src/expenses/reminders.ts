import { addDays, LAST_DATE, laterDate, type CalendarDate } from '@dueday/dates'
import { alertDay, dueAlert, trialAlerts, type AlertWindow, type PlannedAlert } from '../alerts'
import { sooner } from '../date-order'
import { dueDatesFrom } from './due-dates'
import { currentFields, type Expense } from './expense'
import { latestValue, valueOn } from './terms'

/** An expense's `due_soon` alerts for the open dates still to come, in order of their days. Lazy. */
export function* expenseDueAlerts(
  expense: Expense,
  window: Omit<AlertWindow, 'until'>,
  through = LAST_DATE,
): Generator<PlannedAlert> {
  const { id: refId, name, reminderLeadDays, terms } = expense
  const from = laterDate(window.today, window.remindFrom)
  const dates = dueDatesFrom(expense, from, window.today, through)
  for (const { date, state, amountMinor, currency } of dates) {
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
  if (latestValue(expense.terms.trialEndDate) === null) return []
  const { name, status, trialEndDate, amountMinor, currency } = currentFields(expense, window.today)
  if (status !== 'trial' || !trialEndDate) return []
  const params = { name, amountMinor, currency }
  const subject = { topic: 'expense', refId: expense.id, message: 'trialEnding', params } as const
  return trialAlerts(subject, trialEndDate, window)
}

/** Every alert of an expense whose day is in the window. */
export function expenseAlerts(expense: Expense, window: AlertWindow): PlannedAlert[] {
  if (window.remindFrom > window.until) return []
  const alerts = expenseTrialAlerts(expense, window).filter(({ day }) => day <= window.until)
  const through = addDays(window.until, expense.reminderLeadDays)
  for (const alert of expenseDueAlerts(expense, window, through)) alerts.push(alert)
  return alerts
}

/** The day of the expense's first alert after `day`. */
export function nextAlertDay(
  expense: Expense,
  window: Omit<AlertWindow, 'until'>,
  day: CalendarDate,
): CalendarDate | undefined {
  const { today, remindFrom } = window
  const trialDay = expenseTrialAlerts(expense, window).find((alert) => alert.day > day)?.day
  // Dates up to the lead time after `day` were alerted by then, unless their alerts were put off.
  const from = remindFrom > day ? remindFrom : addDays(day, expense.reminderLeadDays + 1)
  for (const { date, state } of dueDatesFrom(expense, laterDate(from, today), today)) {
    if (state === 'due') return sooner(alertDay(date, expense.reminderLeadDays, window), trialDay)
  }
  return trialDay
}
