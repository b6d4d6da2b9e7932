import type { reviewReminders } from '@dueday/sync'
import { setPending, showNow } from '../api/notifications'
import { createChannel } from '../api/permission'
import { contentOf } from './content'
import { pauses } from './pauses'

/** More than this from one sync ring as one. */
const MAX_SHOWN_AT_ONCE = 3

type Review = Awaited<ReturnType<typeof reviewReminders>>

/** Puts a review's reminders into words and hands them to the system. */
export async function carryOut({ schedule, rungIds, showNow: news }: Review, renew: boolean) {
  const pause = pauses()
  const wanted = []
  for (const { id, ringsAt, alerts } of schedule) {
    wanted.push({ id, ringsAt, content: contentOf(alerts) })
    await pause()
  }
  await createChannel()
  await setPending(wanted, { untouchedIds: rungIds, renew })

  const groups = news.length > MAX_SHOWN_AT_ONCE ? [news] : news.map((alert) => [alert])
  for (const alerts of groups) await showNow(contentOf(alerts))
}
