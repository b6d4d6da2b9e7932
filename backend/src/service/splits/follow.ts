import { isDeepStrictEqual } from 'node:util'
import { billOf, followExpense, type Expense } from '@dueday/domain'
import { deleteSplit, lockSplit, lockSplitsInviting, lockSplitsOf } from '../../repository/splits'
import type { UserRow } from '../../repository/tables/accounts'
import type { Work } from '../work'
import { splitToday } from './access'
import { reachUser } from './invitations'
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

export async function followProfile(work: Work, before: UserRow, user: UserRow) {
  const fields = ['displayName', 'timeZone', 'reminderHour'] as const
  if (fields.every((field) => before[field] === user[field])) return
  for (const split of await lockSplitsOf(work.db, user.id)) {
    await storeSplit(work, split, {
      ...split,
      timeZone: split.ownerId === user.id ? user.timeZone : split.timeZone,
      seats: split.seats.map((seat) =>
        seat.userId === user.id && seat.joined ? { ...seat, name: user.displayName } : seat,
      ),
    })
  }
}

export async function reachInvitee(work: Work, user: UserRow) {
  for (const split of await lockSplitsInviting(work.db, user.email)) {
    await saveSplit(work, split, reachUser(split, user))
  }
}
