import { addDays, localTime, type CalendarDate } from '@dueday/dates'
import { alertSlot, plannedAlerts, type PersonalData, type PlannedAlert } from '@dueday/domain'

/** iOS drops any beyond these. Android gets the same, so that both behave alike. */
export const MAX_PENDING = 64
/** Each alert day this near gets a notification, even if its alerts must share one. */
const COVERED_DAYS = 60
const HORIZON_DAYS = 366

/** One notification. With no alerts it is the last, which asks the user to open the app. */
export interface Reminder {
  day: CalendarDate
  alerts: PlannedAlert[]
  keys: string[]
}

export interface PlanInput {
  data: PersonalData
  reminderHour: number
  now: number
  /** The keys that have been alerted already. */
  alerted: ReadonlySet<string>
}

/** Soonest first, with one reminder for each item of a day. */
function remindersByDay(alerts: PlannedAlert[]): [CalendarDate, Reminder[]][] {
  const days = new Map<CalendarDate, Map<string, Reminder>>()
  for (const alert of alerts) {
    const { day } = alert
    const slots = days.get(day) ?? new Map<string, Reminder>()
    const reminder = slots.get(alertSlot(alert)) ?? { day, alerts: [alert], keys: [] }
    reminder.keys.push(alert.key)
    days.set(day, slots.set(alertSlot(alert), reminder))
  }
  return [...days.keys()].sort().map((day) => [day, [...(days.get(day)?.values() ?? [])]])
}

function fitToLimit(alerts: PlannedAlert[], today: CalendarDate): Reminder[] {
  const days = remindersByDay(alerts)
  const covered = addDays(today, COVERED_DAYS)
  const horizon = addDays(today, HORIZON_DAYS)
  const coveredCount = days.filter(([day]) => day <= covered).length

  const plan: Reminder[] = []
  for (const [index, [day, reminders]] of days.entries()) {
    const room = MAX_PENDING - 1 - plan.length - Math.max(coveredCount - index - 1, 0)
    if (room < 1 || (day > horizon && index > 0)) return [...plan, { day, alerts: [], keys: [] }]
    if (reminders.length <= room) plan.push(...reminders)
    else {
      const keys = reminders.flatMap((reminder) => reminder.keys)
      plan.push({ day, alerts: reminders.flatMap((reminder) => reminder.alerts), keys })
    }
  }
  return plan
}

/** The notifications to have pending, soonest first. Each rings at the reminder hour of its day. */
export function planReminders({ data, reminderHour, now, alerted }: PlanInput): Reminder[] {
  const { date: today, hour } = localTime(now, data.timeZone)
  const remindFrom = hour < reminderHour ? today : addDays(today, 1)
  const planFor = (days: number) => {
    const alerts = plannedAlerts(data, { today, remindFrom, until: addDays(today, days) })
    return fitToLimit(
      alerts.filter(({ key }) => !alerted.has(key)),
      today,
    )
  }
  // Many bills fill the limit within weeks, and then years need not be worked out.
  const near = planFor(COVERED_DAYS + 30)
  return near.length === MAX_PENDING ? near : planFor(2 * HORIZON_DAYS)
}
