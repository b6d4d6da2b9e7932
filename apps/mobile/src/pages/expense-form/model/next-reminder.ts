import { addDays, type LocalTime } from '@dueday/dates'
import { expenseDueAlerts, expenseTrialAlerts, type Expense } from '@dueday/domain'

/** The day of the first alert that saving `draft` now would bring. None is sent twice. */
export function nextReminderDay(
  draft: Expense,
  now: LocalTime,
  reminderHour: number,
  sentKeys: Set<string>,
) {
  const today = now.date
  const window = { today, remindFrom: now.hour < reminderHour ? today : addDays(today, 1) }
  const days = expenseTrialAlerts(draft, window)
    .filter(({ key }) => !sentKeys.has(key))
    .map(({ day }) => day)
  for (const { key, day } of expenseDueAlerts(draft, window)) {
    if (sentKeys.has(key)) continue
    days.push(day)
    break
  }
  return days.sort().at(0)
}
