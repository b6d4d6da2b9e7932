import { addDays, localTime, type CalendarDate } from '@dueday/dates'
import { alertSlot, plannedAlerts, type PersonalData, type PlannedAlert } from '@dueday/domain'

/** iOS drops any beyond these. Android gets the same, so that both behave alike. */
export const MAX_PENDING = 64
/** Each alert day this near gets a notification, even if its alerts must share one. */
const COVERED_DAYS = 60
const HORIZON_DAYS = 366
const RECORDS_PER_PART = 10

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
  /** Awaited between small steps, so that the caller can let a tap through. */
  pause: () => Promise<void>
}

/** For each day, one reminder for each item. */
type Agenda = Map<CalendarDate, Map<string, Reminder>>

function addTo(agenda: Agenda, alert: PlannedAlert) {
  const { day } = alert
  const slots = agenda.get(day) ?? new Map<string, Reminder>()
  const reminder = slots.get(alertSlot(alert)) ?? { day, alerts: [alert], keys: [] }
  reminder.keys.push(alert.key)
  agenda.set(day, slots.set(alertSlot(alert), reminder))
}

function* inParts(data: PersonalData): Generator<PersonalData> {
  const none = { ...data, expenses: [], splits: [], subscriptions: [] }
  for (const kind of ['expenses', 'splits', 'subscriptions'] as const) {
    for (let start = 0; start < data[kind].length; start += RECORDS_PER_PART) {
      yield { ...none, [kind]: data[kind].slice(start, start + RECORDS_PER_PART) }
    }
  }
}

function fitToLimit(agenda: Agenda, today: CalendarDate): Reminder[] {
  const days = [...agenda.keys()].sort()
  const covered = addDays(today, COVERED_DAYS)
  const horizon = addDays(today, HORIZON_DAYS)
  const coveredCount = days.filter((day) => day <= covered).length

  const plan: Reminder[] = []
  for (const [index, day] of days.entries()) {
    const reminders = [...(agenda.get(day)?.values() ?? [])]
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
export async function planReminders({ data, reminderHour, now, alerted, pause }: PlanInput) {
  const { date: today, hour } = localTime(now, data.timeZone)
  const remindFrom = hour < reminderHour ? today : addDays(today, 1)

  async function planFor(days: number) {
    const window = { today, remindFrom, until: addDays(today, days) }
    const agenda: Agenda = new Map()
    for (const part of inParts(data)) {
      for (const alert of plannedAlerts(part, window)) {
        if (!alerted.has(alert.key)) addTo(agenda, alert)
      }
      await pause()
    }
    return fitToLimit(agenda, today)
  }

  // Many bills fill the limit within weeks, and then years need not be worked out.
  const near = await planFor(COVERED_DAYS + 30)
  return near.length === MAX_PENDING ? near : planFor(2 * HORIZON_DAYS)
}
