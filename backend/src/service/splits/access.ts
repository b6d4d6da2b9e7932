import { localDate, type CalendarDate } from '@dueday/dates'
import { concernsUser, isSeated, OWNER_SEAT, seatsOf, type Seat, type Split } from '@dueday/domain'
import { en } from '@dueday/i18n'
import { findSplits, lockSplit } from '../../repository/splits'
import type { UserRow } from '../../repository/tables/accounts'
import { transactAs } from '../accounts/users'
import type { Context } from '../context'
import { invalid, notFound, Refusal } from '../refusal'
import type { Work } from '../work'
import { viewsFor } from './views'

export const splitToday = (split: Pick<Split, 'timeZone'>, now: number) =>
  localDate(now, split.timeZone)

export interface Turn {
  work: Work
  user: UserRow
  split: Split
  today: CalendarDate
}

/** Holds the split until the commit, so that two people writing at once take turns. */
export function withSplit<Result>(
  context: Context,
  userId: string,
  id: string,
  run: (turn: Turn) => Promise<Result>,
): Promise<Result> {
  return transactAs(context, userId, async (work, user) => {
    const split = await lockSplit(work.db, 'id', id)
    if (!split || split.status === 'deleted') throw notFound('split')
    return run({ work, user, split, today: splitToday(split, work.now) })
  })
}

/** The caller's present seat, or else their last. Anyone without one is a stranger. */
export function ownSeat(split: Split, userId: string): Seat {
  const seats = seatsOf(split, userId)
  const seat = seats.find(isSeated) ?? seats.at(-1)
  if (!seat) throw notFound('split')
  return seat
}

export function requireOwner(split: Split, userId: string): void {
  if (ownSeat(split, userId).id === OWNER_SEAT) return
  throw new Refusal('forbidden', 'not_the_owner', 'Only the owner of the split can do that')
}

export function seatOfAddress(split: Split, email: string): Seat {
  const seat = split.seats.findLast((one) => one.email === email)
  if (!seat) throw invalid({ email: en.splits.problems.notAMember })
  return seat
}

export async function readView(context: Context, userId: string, id: string) {
  const [view] = viewsFor(context, await findSplits(context.db, [id]), userId)
  if (!view) throw notFound('split')
  const today = splitToday(view, context.clock.now())
  // A leaver who has paid up can still look at what they paid.
  const hasReceipts = view.status === 'running' && Object.keys(view.transfers).length > 0
  if (!hasReceipts && !concernsUser(view, userId, today)) throw notFound('split')
  return { view, today }
}
