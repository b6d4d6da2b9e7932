import type { BalanceSettlement, SharePaymentPut } from '@dueday/api'
import type { CalendarDate } from '@dueday/dates'
import {
  balancesOf,
  isFormer,
  isSeated,
  OWNER_SEAT,
  periodOn,
  personKey,
  personName,
  reopenLine,
  settleBalance,
  settleLine,
  splitAlert,
  type Seat,
  type Split,
  type SplitNews,
} from '@dueday/domain'
import { en } from '@dueday/i18n'
import type { Context } from '../context'
import { conflict, invalid } from '../refusal'
import { ownSeat, requireOwner, seatOfAddress, withSplit, type Turn } from './access'
import { toPayment } from './payment-list'
import { storeSplit } from './save'
import { summaryAfter } from './summary'

/** Whose share the caller means, and their own seat. Only the owner names another, or waives. */
function parties({ split, user }: Turn, { email, waived }: { email?: string; waived?: boolean }) {
  const caller = ownSeat(split, user.id)
  const isOwn = email === undefined || email === caller.email || email === user.email
  if (waived || !isOwn) requireOwner(split, user.id)
  if (caller.state === 'invited') throw conflict('not_accepted', 'Accept the invitation first')
  return { caller, payer: isOwn ? caller : seatOfAddress(split, email) }
}

function tellOtherSide(
  { work, split }: Turn,
  { caller, payer }: { caller: Seat; payer: Seat },
  message: string,
  params: NonNullable<SplitNews['params']>,
): void {
  const userId = caller.id === OWNER_SEAT ? payer.userId : split.ownerId
  if (!userId || payer.id === OWNER_SEAT) return
  const about = `${payer.id}:${params.date ?? params.currency}:${message}`
  const news = { message, params: { ...params, person: personName(caller) }, about }
  const occasion = `${about}:${params.amountMinor}:${work.now}`
  work.alert(userId, splitAlert(split, { type: 'share_paid', occasion, ...news }), { mail: true })
}

function shareOn(split: Split, payer: Seat, date: CalendarDate, today: CalendarDate) {
  const isTheirs = (seat?: Seat) =>
    seat && personKey(seat) === personKey(payer) && (isSeated(seat) || isFormer(seat))
  const period = periodOn(split, date, today)
  const line = period?.lines.find(({ seat }) => isTheirs(split.seats[seat]))
  return period && line && { period, line }
}

export function putSharePayment(
  context: Context,
  userId: string,
  id: string,
  date: CalendarDate,
  put: SharePaymentPut,
) {
  return withSplit(context, userId, id, async (turn) => {
    const { work, split, today } = turn
    const sides = parties(turn, put)
    const share = shareOn(split, sides.payer, date, today)
    if (!share || (put.paid && share.period.state === 'skipped')) {
      throw invalid({ dueDate: en.splits.problems.notADueDate })
    }

    const { period, line } = share
    const isOwner = sides.caller.id === OWNER_SEAT
    const after = put.paid
      ? settleLine(split, period, line, put.waived ? 'waived' : 'paid', work.now)
      : reopenLine(split, date, line.seat, isOwner ? ['paid', 'waived'] : ['paid'])
    await storeSplit(work, split, after)

    // Undoing a payment for a date that is no longer due takes that date away.
    const unpaid = { ...line, paidMinor: 0, owedMinor: 0, paidAt: null }
    const now = shareOn(after, sides.payer, date, today)?.line ?? unpaid
    const amountMinor = Math.abs(now.owedMinor - line.owedMinor)
    const paidMessage = put.waived ? 'shareWaived' : isOwner ? 'shareReceived' : 'sharePaid'
    const params = { date, amountMinor, currency: period.currency }
    if (amountMinor > 0) tellOtherSide(turn, sides, put.paid ? paidMessage : 'shareUnpaid', params)
    return toPayment(after, period, now, sides.payer.email)
  })
}

export function settleUp(
  context: Context,
  userId: string,
  id: string,
  settlement: BalanceSettlement,
) {
  return withSplit(context, userId, id, async (turn) => {
    const { work, split, today } = turn
    const { currency, amountMinor, waived } = settlement
    const sides = parties(turn, settlement)
    const person = personKey(sides.payer)
    const open = balancesOf(split, today)
      .get(person)
      ?.amounts.find((one) => one.currency === currency)
    if (!open) return summaryAfter(turn, split)
    if (open.amountMinor !== amountMinor)
      throw conflict('balance_changed', en.splits.problems.balanceChanged)

    const kind = waived ? 'waived' : 'paid'
    const after = settleBalance(split, { person, currency, kind, today, at: work.now })
    await storeSplit(work, split, after)
    const params = { currency, amountMinor: Math.abs(amountMinor) }
    tellOtherSide(turn, sides, waived ? 'balanceWaived' : 'balanceSettled', params)
    return summaryAfter(turn, after)
  })
}
