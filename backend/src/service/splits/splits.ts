import {
  splitProblems,
  toProposal,
  type NewSplit,
  type PageQuery,
  type SplitChange,
  type SplitSummary,
} from '@dueday/api'
import {
  arrange,
  billPrice,
  concernsUser,
  endSplit,
  includableDate,
  isSeated,
  newSplit,
  runningDate,
  type Split,
} from '@dueday/domain'
import { en } from '@dueday/i18n'
import { v7 as newId } from 'uuid'
import { lockExpense } from '../../repository/expenses'
import { findSplits, listSplitsOf, lockSplit } from '../../repository/splits'
import { transactAs } from '../accounts/users'
import type { Context } from '../context'
import { pageOf } from '../paging'
import type { Caller } from '../rate-limit'
import { conflict, invalid, notFound } from '../refusal'
import { newToken } from '../secrets'
import { LOCALE } from '../texts'
import { readView, requireOwner, splitToday, withSplit, type Turn } from './access'
import { sendInvitations, spendInvitations } from './invitations'
import { saveSplit } from './save'
import { summaryAfter, toSummary } from './summary'
import { viewsFor } from './views'

/** Seats are kept for their history, so a split's record would otherwise grow without end. */
const MAX_SEATS = 1000
const MOST_READ_AT_ONCE = 101

export async function listSplits(context: Context, userId: string, { limit, cursor }: PageQuery) {
  const now = context.clock.now()
  const current: SplitSummary[] = []
  // Splits that are over and settled are passed by, so one reading may not fill the page.
  const readAtOnce = Math.min(limit + 1, MOST_READ_AT_ONCE)
  let afterId = cursor ?? ''
  while (current.length <= limit) {
    const splits = await listSplitsOf(context.db, userId, afterId, readAtOnce)
    for (const view of viewsFor(context, splits, userId)) {
      const today = splitToday(view, now)
      if (concernsUser(view, userId, today)) current.push(toSummary(view, today))
    }
    const last = splits[readAtOnce - 1]
    if (!last) break
    afterId = last.id
  }
  return pageOf(current, limit, ({ id }) => id)
}

export async function showSplit(context: Context, userId: string, id: string) {
  const { view, today } = await readView(context, userId, id)
  return toSummary(view, today)
}

function dateToInclude({ split, today }: Turn, { members, includeRunningPeriod }: SplitChange) {
  if (!includeRunningPeriod || !runningDate(split.bill, today)) return null
  const date = includableDate(
    split,
    members.map(({ email }) => email),
    today,
  )
  if (!date) throw invalid({ includeRunningPeriod: en.splits.problems.runningPeriod })
  return date
}

async function applyChange(turn: Turn, change: SplitChange, isNew: boolean) {
  const { work, user, split, today } = turn
  const setting = { ownerEmail: user.email, price: billPrice(split.bill), isNew, locale: LOCALE }
  const problems = splitProblems(change, setting)
  if (Object.keys(problems).length > 0) throw invalid(problems)

  const include = dateToInclude(turn, change)
  const arranged = arrange(split, toProposal(change), { today, include, newToken })
  if (arranged.seats.length > MAX_SEATS) {
    throw conflict('too_many_invitations', `A split takes at most ${MAX_SEATS} invitations in all`)
  }
  const after = await sendInvitations(work, arranged, arranged.seats.slice(split.seats.length))
  await saveSplit(work, split, after)
  return summaryAfter(turn, after)
}

/** An expense whose split has ended carries that split on, with its history. */
export async function createSplit(
  context: Context,
  caller: Caller,
  { expenseId, ...change }: NewSplit,
) {
  await spendInvitations(context, caller, change.members.length - 1)
  return transactAs(context, caller.account, async (work, user) => {
    const stored = await lockExpense(work.db, expenseId)
    if (stored?.ownerId !== user.id) throw notFound('expense')
    const earlier = await lockSplit(work.db, 'expenseId', expenseId)
    if (earlier && (earlier.status !== 'ended' || earlier.ownerId !== user.id)) {
      throw conflict('already_split', 'This expense is split already')
    }
    const split = earlier ?? newSplit(newId(), stored.expense, user, user.timeZone)
    return applyChange({ work, user, split, today: splitToday(split, work.now) }, change, true)
  })
}

function requireRunning(split: Split): void {
  if (split.status !== 'running') throw conflict('split_ended', 'This split has ended')
}

export async function changeSplit(
  context: Context,
  caller: Caller,
  id: string,
  change: SplitChange,
) {
  const [known] = await findSplits(context.db, [id])
  if (!known) throw notFound('split')
  requireOwner(known, caller.account)
  const seated = new Set(known.seats.filter(isSeated).map(({ email }) => email))
  await spendInvitations(
    context,
    caller,
    change.members.filter(({ email }) => !seated.has(email)).length,
  )

  return withSplit(context, caller.account, id, (turn) => {
    const { version, expenseId } = turn.split
    requireRunning(turn.split)
    if ((change.expenseId ?? expenseId) !== expenseId) {
      throw invalid({ expenseId: en.splits.problems.otherExpense })
    }
    if ((change.version ?? version) !== version)
      throw conflict('split_changed', en.splits.problems.stale)
    return applyChange(turn, change, false)
  })
}

export function stopSplit(context: Context, userId: string, id: string): Promise<void> {
  return withSplit(context, userId, id, async ({ work, split, today }) => {
    requireOwner(split, userId)
    await saveSplit(work, split, endSplit(split, today))
  })
}
