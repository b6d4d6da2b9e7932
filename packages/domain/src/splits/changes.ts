import { laterDate, type CalendarDate } from '@dueday/dates'
import type { Expense } from '../expenses'
import { billOf, billPrice, runningDate } from './bill'
import { excusedSeats } from './lines'
import type { Proposal } from './proposal'
import { carriedOver } from './shares'
import {
  arrangementOn,
  currentArrangement,
  isSeated,
  OWNER_SEAT,
  seatById,
  type Arrangement,
  type Seat,
  type SeatState,
  type Split,
  type SplitFacts,
} from './split'

export interface Account {
  id: string
  email: string
  displayName: string
}

const blankSeat = { userId: null, name: null, joined: false, token: null, nudgedOn: null }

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

export function withSeat(split: Split, id: number, changes: Partial<Seat>): Split {
  return {
    ...split,
    seats: split.seats.map((one) => (one.id === id ? { ...one, ...changes } : one)),
  }
}

function inForceFrom(split: Split, from: CalendarDate, arrangement: Arrangement | null): Split {
  const earlier = split.arrangements.filter((term) => term.from < from)
  return { ...split, version: split.version + 1, arrangements: [...earlier, { from, arrangement }] }
}

/** Puts an arrangement in force from today, but for the dates that anyone has paid. */
function rearrange(split: Split, arrangement: Arrangement | null, today: CalendarDate): Split {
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

/** The invitation has found its account, by a verified address or through the link. */
export function reach(split: Split, id: number, account: Account): Split {
  const { email } = seatById(split, id)
  const isTheirs = (seat: Seat) => seat.id === id || (seat.email === email && !seat.userId)
  const seats = split.seats.map((seat) => (isTheirs(seat) ? { ...seat, userId: account.id } : seat))
  return { ...split, seats }
}

/** An account's name is only shown once its holder has agreed to take part. */
export function accept(split: Split, id: number, account: Account): Split {
  const accepted = { state: 'accepted', joined: true, token: null } as const
  return withSeat(reach(split, id, account), id, { ...accepted, name: account.displayName })
}

type Exit = Exclude<SeatState, 'invited' | 'accepted'>

/** Without their part, equal shares grow and any other share falls to the owner. */
export function vacate(split: Split, id: number, state: Exit, today: CalendarDate): Split {
  const arrangement = currentArrangement(split)
  const vacated = withSeat(split, id, { state, token: null })
  if (!arrangement || !isSeated(seatById(split, id))) return vacated
  const parts = arrangement.parts.filter(({ seat }) => seat !== id)
  return rearrange(vacated, { ...arrangement, parts }, today)
}

/** Takes a user who deleted their data out of another's split, name and address included. */
export function erasePerson(split: Split, userId: string, today: CalendarDate): Split {
  const nobody = { ...blankSeat, email: '' }
  return split.seats
    .filter((seat) => seat.userId === userId)
    .reduce((next, { id }) => withSeat(vacate(next, id, 'erased', today), id, nobody), split)
}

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

/** Brings the split's copy of its bill up to date, `null` being an expense that was deleted. */
export function followExpense(split: Split, expense: Expense | null, today: CalendarDate): Split {
  if (!expense) return { ...endSplit(split, today), status: 'deleted' }
  const followed = { ...split, bill: billOf(expense) }
  const last = split.arrangements.at(-1)
  if (!last?.arrangement) return followed
  const restated = carriedOver(last.arrangement, billPrice(split.bill), billPrice(followed.bill))
  if (restated === last.arrangement) return followed
  // The edit may be days old, from a phone that was offline.
  const from = laterDate(last.from, expense.terms.price.at(-1)?.from ?? today)
  return inForceFrom(followed, from, restated)
}
