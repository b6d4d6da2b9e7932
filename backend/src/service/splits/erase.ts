import {
  erasePerson,
  followExpense,
  OWNER_SEAT,
  personName,
  reach,
  withSeat,
  type Alert,
  type Split,
} from '@dueday/domain'
import { findSplitAlerts, listSyncedIds } from '../../repository/deletion'
import { deleteSplit, lockSplitsNaming } from '../../repository/splits'
import type { UserRow } from '../../repository/tables/accounts'
import { removeAlerts } from '../deletion/forget-alerts'
import type { Work } from '../work'
import { splitToday } from './access'
import { saveSplit } from './save'

/** Closed invitations hold the address too. Unverified, it may be a stranger's, whose stay. */
function withInvitationsOf(user: UserRow, split: Split): Split {
  if (user.emailVerifiedAt === null) return split
  const seat = split.seats.find(({ email, userId }) => email === user.email && !userId)
  return seat ? reach(split, seat.id, user) : split
}

/** Alerts hold names as they were then, so one stays only if it names somebody who remains. */
function mayName(user: UserRow, split: Split | undefined, { person }: Alert['params']): boolean {
  // Nothing is left to say who was who in a split that is gone, and its alerts open nothing.
  if (!split || split.ownerId === user.id) return true
  const others = split.seats.filter(({ userId }) => userId !== user.id)
  return !!person && !others.some((seat) => person === personName(seat) || person === seat.email)
}

async function forgetSplitAlerts(work: Work, user: UserRow, splits: Split[]) {
  const byId = new Map(splits.map((split) => [split.id, split]))
  const ids = [...byId.keys(), ...(await listSyncedIds(work.db, user.id, 'split'))]
  const naming = (await findSplitAlerts(work.db, ids)).filter(({ refId, params }) =>
    mayName(user, byId.get(refId), JSON.parse(params)),
  )
  await removeAlerts(work, naming)
}

/** Deletes the user's own splits, and takes them out of other people's. */
export async function eraseSplitData(work: Work, user: UserRow): Promise<void> {
  const splits = (await lockSplitsNaming(work.db, user))
    .map((split) => withInvitationsOf(user, split))
    .filter(({ seats }) => seats.some(({ userId }) => userId === user.id))
  await forgetSplitAlerts(work, user, splits)
  for (const split of splits) {
    const today = splitToday(split, work.now)
    if (split.ownerId === user.id) {
      const nameless = withSeat(split, OWNER_SEAT, { name: null, email: '' })
      await saveSplit(work, split, followExpense(nameless, null, today))
      await deleteSplit(work.db, split.id)
    } else {
      await saveSplit(work, split, erasePerson(split, user.id, today))
    }
  }
}
