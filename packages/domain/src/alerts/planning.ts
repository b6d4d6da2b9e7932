import { addDays, laterDate, type CalendarDate } from '@dueday/dates'
import type { Alert, AlertSubject } from './alert'

const TRIAL_ALERT_DAYS_BEFORE = [3, 2, 1]

/** An alert that goes at the user's reminder hour on `day`. */
export interface PlannedAlert extends Alert {
  day: CalendarDate
}

export interface AlertWindow {
  today: CalendarDate
  /** The day of the first reminder hour since the item last changed. Earlier alerts move to it. */
  remindFrom: CalendarDate
  /** The last alert day wanted. */
  until: CalendarDate
}

type Start = Omit<AlertWindow, 'until'>

export function alertDay(date: CalendarDate, daysBefore: number, { remindFrom }: Start) {
  return laterDate(addDays(date, -daysBefore), remindFrom)
}

/** Plans an alert some days before `date`: none if it could no longer come by that date. */
function planned(
  { topic, refId, message, params }: AlertSubject,
  { type, key }: Pick<Alert, 'type' | 'key'>,
  date: CalendarDate,
  daysBefore: number,
  start: Start,
): PlannedAlert[] {
  if (date < start.today || date < start.remindFrom) return []
  const day = alertDay(date, daysBefore, start)
  return [{ type, key, topic, refId, message, params: { ...params, date }, day }]
}

/** The one `due_soon` of a due date, or none if it is too late. */
export function dueAlert(
  subject: AlertSubject,
  dueDate: CalendarDate,
  leadDays: number,
  start: Start,
): PlannedAlert[] {
  const key = `due_soon:${subject.refId}:${dueDate}`
  return planned(subject, { type: 'due_soon', key }, dueDate, leadDays, start)
}

export function trialAlerts(
  subject: AlertSubject,
  trialEndDate: CalendarDate,
  start: Start,
): PlannedAlert[] {
  return TRIAL_ALERT_DAYS_BEFORE.flatMap((days) => {
    const key = `trial_ending:${subject.refId}:${trialEndDate}:${days}`
    return planned(subject, { type: 'trial_ending', key }, trialEndDate, days, start)
  })
}
