import { addDays, localDate, type CalendarDate } from '@dueday/dates'
import { shareDueAlerts, splitAlerts, type Split } from '@dueday/domain'
import {
  claimWokenMembers,
  deleteSplitUsers,
  findSplitUsers,
  upsertSplitUsers,
} from '../../repository/split-users'
import { findSplits } from '../../repository/splits'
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

/** Lists the split under each of its users, with the time of their next reminder. */
export async function indexUsers({ db, now }: Work, split: Split, userIds: string[]) {
  const previous = new Map((await findSplitUsers(db, split.id)).map((row) => [row.userId, row]))
  // An alert that is only waiting for the job is not put off by the change. Its row is written all
  // the same, so that a job which is reading the old split at this moment looks again.
  const waiting = userIds.flatMap((id) => {
    const row = previous.get(id)
    return row && row.wakeAt !== null && row.wakeAt <= now ? row : []
  })
  const idle = userIds.filter((id) => !waiting.some(({ userId }) => userId === id))
  const rows = (await findUsers(db, idle)).map((user) => {
    const remindFrom = nextReminderDay(now, user)
    return rowFor(split, { ...user, userId: user.id, remindFrom }, now, addDays(remindFrom, -1))
  })
  await upsertSplitUsers(db, [...rows, ...waiting])
  await deleteSplitUsers(
    db,
    split.id,
    [...previous.keys()].filter((id) => !userIds.includes(id)),
  )
}

/** Raises what is due for the woken members, by the rule and the keys that their phones use. */
export function remindOfShares(context: Context): Promise<number> {
  return transact(context, async (work) => {
    const woken = await claimWokenMembers(work.db, work.now, BATCH_SIZE)
    const splits = await findSplits(
      work.db,
      woken.map(({ splitId }) => splitId),
    )
    const rows = splits.flatMap((split) =>
      woken
        .filter(({ splitId }) => splitId === split.id)
        .map((member) => {
          const until = lastReminderDay(work.now, member)
          const window = { ...member, today: localDate(work.now, member.timeZone), until }
          for (const alert of splitAlerts(split, member.userId, window))
            work.alert(member.userId, alert)
          return rowFor(split, member, work.now, until)
        }),
    )
    await upsertSplitUsers(work.db, rows)
    return woken.length
  })
}
