import { newsOf, type Split } from '@dueday/domain'
import { replaceInvitations, upsertSplit } from '../../repository/splits'
import type { Work } from '../work'
import { splitToday } from './access'
import { indexUsers } from './reminders'

const userIdsIn = (...splits: Split[]) => [
  ...new Set(splits.flatMap(({ seats }) => seats.flatMap(({ userId }) => userId ?? []))),
]

/** Stores a split that is locked or new, and has everyone's phones and reminders follow it. */
export async function storeSplit(work: Work, before: Split, after: Split): Promise<void> {
  if (after === before) return
  await upsertSplit(work.db, after)
  if (after.seats !== before.seats) await replaceInvitations(work.db, after)
  await indexUsers(work, after, userIdsIn(after))
  for (const userId of userIdsIn(before, after)) work.changed(userId, 'split', after.id)
}

/** Stores a change of people, shares or the bill, and tells those whom it affects. */
export async function saveSplit(work: Work, before: Split, after: Split): Promise<void> {
  await storeSplit(work, before, after)
  for (const { userId, alert } of newsOf(before, after, splitToday(after, work.now))) {
    // An invitation has a mail of its own, with the link.
    work.alert(userId, alert, { mail: alert.type !== 'split_request' })
  }
}
