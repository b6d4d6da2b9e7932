import { addDays, localDate, type CalendarDate } from '@dueday/dates'
import { shareDueAlerts, splitAlerts, type Split } from '@dueday/domain'
import {
  claimWokenMembers,
  deleteSplitUsers,
  findSplitUsers,
  upsertSplitUsers,
} from '../../repository/split-users'
import { findSplits } from '../../repository/splits'
import type { UserRow } from '../../repository/tables/accounts'
import type { SplitUserRow } from '../../repository/tables/splits'
import { findUsers } from '../../repository/users'
import type { Context } from '../context'
import { transact, type Work } from '../work'
import { lastReminderDay, nextReminderDay, reminderAt, type ReminderSettings } from '../zones'

const BATCH_SIZE = 250

type Member = ReminderSettings & { userId: string; remindFrom: CalendarDate }

/** The member's row, set to wake for their first alert after `alertedThrough`. */
function rowFor(
  split: Split,
  member: Member,
  now: number,
  alertedThrough: CalendarDate,
): SplitUserRow {
  const { userId, remindFrom } = member
  const row = { splitId: split.id, userId, remindFrom }
  const today = localDate(now, member.timeZone)
  for (const { day } of shareDueAlerts(split, userId, { today, remindFrom })) {
    if (day > alertedThrough) return { ...row, wakeAt: reminderAt(day, member) }
  }
  return { ...row, wakeAt: null }
}

/**
 * An alert that is only waiting for the job is not put off by a change. Its row is written all the
 * same, so that a job which is reading the old split at this moment looks again.
 */
function rowAfterChange(split: Split, user: UserRow, now: number, previous?: SplitUserRow) {
  if (previous && (previous.wakeAt ?? Infinity) <= now) return previous
  const { id: userId, timeZone, reminderHour } = user
  const remindFrom = nextReminderDay(now, user)
  return rowFor(split, { userId, timeZone, reminderHour, remindFrom }, now, addDays(remindFrom, -1))
}

/** Lists the split under each of its users, with the time of their next reminder. */
export async function indexUsers({ db, now }: Work, split: Split, userIds: string[]) {
  const listed = await findSplitUsers(db, 'splitId', split.id)
  const previous = new Map(listed.map((row) => [row.userId, row]))
  const users = await findUsers(db, userIds)
  await upsertSplitUsers(
    db,
    users.map((user) => rowAfterChange(split, user, now, previous.get(user.id))),
  )
  await deleteSplitUsers(
    db,
    split.id,
    [...previous.keys()].filter((id) => !userIds.includes(id)),
  )
}

/** Moves one user's reminders in these splits to their present hour and zone. */
export async function replanUser({ db, now }: Work, user: UserRow, splits: Split[]) {
  const listed = await findSplitUsers(db, 'userId', user.id)
  const previous = new Map(listed.map((row) => [row.splitId, row]))
  await upsertSplitUsers(
    db,
    splits.map((split) => rowAfterChange(split, user, now, previous.get(split.id))),
  )
}

/** Raises what is due for the woken members, by the rule and the keys that their phones use. */
export function remindOfShares(context: Context): Promise<number> {
  return transact(context, async (work) => {
    const woken = await claimWokenMembers(work.db, work.now, BATCH_SIZE)
    const found = await findSplits(work.db, [...new Set(woken.map(({ splitId }) => splitId))])
    const splits = new Map(found.map((split) => [split.id, split]))
    const rows = woken.flatMap((member) => {
      const split = splits.get(member.splitId)
      if (!split) return []
      const { userId, remindFrom, timeZone } = member
      const until = lastReminderDay(work.now, member)
      const window = { today: localDate(work.now, timeZone), remindFrom, until }
      for (const alert of splitAlerts(split, userId, window)) work.alert(userId, alert)
      return rowFor(split, member, work.now, until)
    })
    await upsertSplitUsers(work.db, rows)
    return woken.length
  })
}
