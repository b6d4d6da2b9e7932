import { isDeepStrictEqual } from 'node:util'
import {
  billOf,
  followExpense,
  withSeat,
  type Expense,
  type Seat,
  type Split,
} from '@dueday/domain'
import { deleteSplit, lockSplit, lockSplitsInviting, lockSplitsOf } from '../../repository/splits'
import type { UserRow } from '../../repository/tables/accounts'
import type { Work } from '../work'
import { splitToday } from './access'
import { reachUser } from './invitations'
import { replanUser } from './reminders'
import { saveSplit, storeSplit } from './save'

/** `expense` is `null` when it is being deleted. */
export async function followBill(work: Work, expenseId: string, expense: Expense | null) {
  const split = await lockSplit(work.db, 'expenseId', expenseId)
  // A deleted bill's id is free for another account to use, which must not reach its split.
  if (!split || split.status === 'deleted') return
  if (expense && isDeepStrictEqual(billOf(expense), split.bill)) return
  await saveSplit(work, split, followExpense(split, expense, splitToday(split, work.now)))
  // It is kept only for the charts of members who paid something.
  if (!expense && Object.keys(split.transfers).length === 0) await deleteSplit(work.db, split.id)
}

/** A split holds its owner's zone and the names of those who joined. */
function withProfile(split: Split, { id, timeZone, displayName: name }: UserRow): Split {
  const isRenamed = (seat: Seat) => seat.userId === id && seat.joined && seat.name !== name
  const moved = split.ownerId === id && split.timeZone !== timeZone ? { ...split, timeZone } : split
  return split.seats
    .filter(isRenamed)
    .reduce((next, seat) => withSeat(next, seat.id, { name }), moved)
}

export async function followProfile(work: Work, before: UserRow, user: UserRow) {
  const fields = ['displayName', 'timeZone', 'reminderHour'] as const
  if (fields.every((field) => before[field] === user[field])) return
  const splits = await lockSplitsOf(work.db, user.id)
  await replanUser(work, user, splits)
  for (const split of splits) await storeSplit(work, split, withProfile(split, user))
}

export async function reachInvitee(work: Work, user: UserRow) {
  for (const split of await lockSplitsInviting(work.db, user.email)) {
    await saveSplit(work, split, reachUser(split, user))
  }
}
