import { erasePerson, followExpense, OWNER_SEAT, withSeat, type Split } from '@dueday/domain'
import {
  deleteSplit,
  deleteSplitAlerts,
  findSplitAlerts,
  lockSplitsOf,
} from '../../repository/splits'
import type { UserRow } from '../../repository/tables/accounts'
import type { Work } from '../work'
import { splitToday } from './access'
import { saveSplit, userIdsIn } from './save'

/** Other people's inboxes name the user too. */
async function forgetAlerts(work: Work, split: Split, user: UserRow) {
  const seats = split.seats.filter(({ userId }) => userId === user.id)
  const names = new Set(seats.flatMap(({ name, email }) => [name, email]))
  const alerts = (await findSplitAlerts(work.db, split.id, userIdsIn(split))).filter(
    ({ params }) => split.ownerId === user.id || names.has(JSON.parse(params).person),
  )
  await deleteSplitAlerts(
    work.db,
    alerts.map(({ id }) => id),
  )
  for (const { userId, id } of alerts) work.changed(userId, 'notification', id)
}

/** Deletes the user's own splits, and takes them out of other people's. */
export async function eraseSplitData(work: Work, user: UserRow): Promise<void> {
  for (const split of await lockSplitsOf(work.db, user.id)) {
    const today = splitToday(split, work.now)
    await forgetAlerts(work, split, user)
    if (split.ownerId === user.id) {
      const nameless = withSeat(split, OWNER_SEAT, { name: null, email: '' })
      await saveSplit(work, split, followExpense(nameless, null, today))
      await deleteSplit(work.db, split.id)
    } else {
      await saveSplit(work, split, erasePerson(split, user.id, today))
    }
  }
}
