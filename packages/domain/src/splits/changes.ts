import { laterDate, type CalendarDate } from '@dueday/dates'
import type { Expense } from '../expenses'
import { billOf, billPrice, runningDate } from './bill'
import { excusedSeats } from './lines'
import type { Proposal } from './proposal'
import {
  arrangementOn,
  isSeated,
  OWNER_SEAT,
  type Arrangement,
  type Seat,
  type Split,
  type SplitFacts,
} from './split'

export interface Account {
  id: string
  email: string
  displayName: string
}

export const blankSeat = { userId: null, name: null, joined: false, token: null, nudgedOn: null }

/** A split that nobody shares yet. `arrange` gives it its people. */
export function newSplit(id: string, expense: Expense, owner: Account, timeZone: string): Split {
  const { id: userId, email, displayName: name } = owner
  return {
    id,
    expenseId: expense.id,
    ownerId: userId,
    timeZone,
    version: 0,
    status: 'running',
    bill: billOf(expense),
    seats: [{ ...blankSeat, id: OWNER_SEAT, email, userId, name, state: 'accepted', joined: true }],
    arrangements: [],
    kept: {},
    transfers: {},
  }
}

export function inForceFrom(
  split: Split,
  from: CalendarDate,
  arrangement: Arrangement | null,
): Split {
  const earlier = split.arrangements.filter((term) => term.from < from)
  return { ...split, version: split.version + 1, arrangements: [...earlier, { from, arrangement }] }
}

/** Puts an arrangement in force from today, but for the dates that anyone has paid. */
export function rearrange(
  split: Split,
  arrangement: Arrangement | null,
  today: CalendarDate,
): Split {
  const { marks } = split.bill
  // An owner who flies west can live a date twice.
  const from = laterDate(today, split.arrangements.at(-1)?.from ?? today)
  const paidByOwner = Object.keys(marks).filter((date) => marks[date]?.state === 'paid')
  const kept = Object.fromEntries(Object.entries(split.kept).filter(([date]) => date < from))
  for (const date of [...Object.keys(split.transfers), ...paidByOwner]) {
    const before = date >= from && arrangementOn(split, date)
    if (before) kept[date] = before
  }
  return { ...inForceFrom(split, from, arrangement), kept }
}

/**
 * The date of the period now running, if it can be divided again among `emails`. It can't where
 * someone who shared it would be left out, because what they owe for it stays.
 */
export function includableDate(split: SplitFacts, emails: string[], today: CalendarDate) {
  const date = runningDate(split.bill, today)
  if (!date) return null
  const staying = split.seats.filter((seat) => isSeated(seat) && emails.includes(seat.email))
  const excused = excusedSeats(split.seats)
  const stays = (seat: number) =>
    staying.some(({ id }) => id === seat) ||
    (excused.has(seat) && !split.transfers[date]?.some((transfer) => transfer.seat === seat))
  return (arrangementOn(split, date)?.parts ?? []).every(({ seat }) => stays(seat)) ? date : null
}

interface Arranging {
  today: CalendarDate
  /** An `includableDate`, to divide that one too. */
  include: CalendarDate | null
  newToken: () => string
}

/** Makes the proposal true: new addresses are invited, and people left out are removed. */
export function arrange(split: Split, proposal: Proposal, { today, include, newToken }: Arranging) {
  const emails = new Set(proposal.members.map(({ email }) => email))
  const seats = split.seats.map((seat): Seat =>
    isSeated(seat) && seat.id !== OWNER_SEAT && !emails.has(seat.email)
      ? { ...seat, state: 'removed', token: null }
      : seat,
  )
  const parts: Arrangement['parts'] = []
  for (const { email, weight } of proposal.members) {
    let seat = seats.find((one) => isSeated(one) && one.email === email)
    if (!seat) {
      seat = { ...blankSeat, id: seats.length, email, state: 'invited', token: newToken() }
      seats.push(seat)
    }
    if (seat.id !== OWNER_SEAT) parts.push({ seat: seat.id, weight })
  }

  const arrangement = { method: proposal.method, parts, price: billPrice(split.bill) }
  const next = rearrange({ ...split, status: 'running', seats }, arrangement, today)
  if (!include) return next
  if (firstFrom(next) <= include) return { ...next, kept: { ...next.kept, [include]: arrangement } }
  return { ...next, arrangements: [{ from: include, arrangement }, ...next.arrangements] }
}

const firstFrom = ({ arrangements }: Split) => arrangements[0]?.from ?? ''

/** No further date is shared. What was owed stays until it is settled. */
export function endSplit(split: Split, today: CalendarDate): Split {
  if (split.status !== 'running') return split
  const alone = arrange(
    split,
    { method: 'equal', members: [] },
    { today, include: null, newToken: () => '' },
  )
  return { ...rearrange(alone, null, today), status: 'ended' }
}
