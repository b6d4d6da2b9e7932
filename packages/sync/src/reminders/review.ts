import type { Notification } from '@dueday/api'
import { MINUTE_MS } from '@dueday/dates'
import { stillNews, unshownAlerts, withShown, type Ledger } from './ledger'
import { planReminders, type PlanInput, type Reminder } from './plan'
import { reminderInstant } from './reminder-instant'

type ScheduledReminder = Reminder & Ledger['pending'][number]

export interface ReviewInput extends Omit<PlanInput, 'alerted'> {
  inbox: Notification[]
  deviceNow: number
  /** As the last review left it, if there was one. */
  ledger: Ledger | undefined
  /** The inbox has just been fetched whole, so nothing in it is news. */
  firstLoad: boolean
  /** The user allows notifications. */
  allowed: boolean
}

/** What a phone should show now and have pending, so that no key is shown twice on it. */
export async function reviewReminders(input: ReviewInput) {
  const { data, inbox, reminderHour, now, deviceNow, ledger, firstLoad, allowed } = input
  const rung = ledger?.pending.filter(({ ringsAt }) => ringsAt <= deviceNow) ?? []
  const shownBefore = withShown(
    ledger?.shown ?? {},
    rung.flatMap(({ keys }) => keys),
    now,
  )
  const arrived = unshownAlerts(inbox, shownBefore, now)
  const shown = withShown(
    shownBefore,
    arrived.flatMap(({ keys }) => keys),
    now,
  )
  const alerted = new Set([...Object.keys(shown), ...inbox.flatMap(({ keys }) => keys)])

  // To the minute, so that the jitter of each sync does not move every alarm.
  const clockError = Math.round((deviceNow - now) / MINUTE_MS) * MINUTE_MS
  const schedule: ScheduledReminder[] = []
  for (const reminder of allowed ? await planReminders({ ...input, alerted }) : []) {
    const ringsAt = reminderInstant(reminder.day, reminderHour, data.timeZone) + clockError
    const id = `${ringsAt}:${reminder.keys[0] ?? 'open'}`
    if (ringsAt > deviceNow) schedule.push({ ...reminder, ringsAt, id })
    await input.pause()
  }

  return {
    showNow: allowed && ledger && !firstLoad ? stillNews(arrived, data, now) : [],
    schedule,
    /** Their time has come. Android may be late with them, so they must not be cancelled. */
    rungIds: rung.map(({ id }) => id),
    ledger: {
      shown,
      pending: [
        ...rung.filter(({ ringsAt }) => ringsAt > deviceNow - 60 * MINUTE_MS),
        ...schedule.map(({ id, ringsAt, keys }) => ({ id, ringsAt, keys })),
      ],
    },
  }
}
