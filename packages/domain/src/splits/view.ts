import type { CalendarDate } from '@dueday/dates'
import type { Term } from '../expenses'
import type { Bill } from './bill'
import { lastSharedDate } from './periods'
import {
  isFormer,
  OWNER_SEAT,
  seatsOf,
  type Arrangement,
  type Split,
  type SplitView,
} from './split'

function only<Value>(
  record: Record<CalendarDate, Value>,
  keeps: (value: Value, date: CalendarDate) => boolean,
) {
  return Object.fromEntries(Object.entries(record).filter(([date, value]) => keeps(value, date)))
}

function billThrough(bill: Bill, last: CalendarDate): Bill {
  const cut = <Value>(terms: Term<Value>[]) => terms.filter(({ from }) => from <= last)
  const { price, cadence, startDate, trialEndDate, status, autoPay } = bill.terms
  return {
    ...bill,
    terms: {
      price: cut(price),
      cadence: cut(cadence),
      startDate: cut(startDate),
      trialEndDate: cut(trialEndDate),
      status: cut(status),
      autoPay: cut(autoPay),
    },
    // Whether a date falls due can depend on a payment later in its month.
    marks: only(bill.marks, (_, date) => date.slice(0, 7) <= last.slice(0, 7)),
    corrections: only(bill.corrections, (_, date) => date <= last),
  }
}

/** The dates that some seats shared and what they paid, with nobody else and nothing since. */
function pastOf(split: Split, ids: Set<number>): Split {
  const isTheirs = (arrangement: Arrangement | null) =>
    arrangement?.parts.some(({ seat }) => ids.has(seat)) ?? false
  const arrangements = split.arrangements
    .map(({ from, arrangement }) => ({
      from,
      arrangement: isTheirs(arrangement) ? arrangement : null,
    }))
    .filter(({ arrangement }, index, all) => arrangement || all[index - 1]?.arrangement !== null)
  const nobodyElse = (kept: Arrangement) => (isTheirs(kept) ? kept : { ...kept, parts: [] })
  const kept = Object.fromEntries(
    Object.entries(split.kept).map(([date, arrangement]) => [date, nobodyElse(arrangement)]),
  )
  const last = lastSharedDate({ ...split, arrangements, kept: only(kept, isTheirs) })
  const transfers = Object.fromEntries(
    Object.entries(split.transfers).map(([date, all]) => [
      date,
      all.filter(({ seat }) => ids.has(seat)),
    ]),
  )
  return {
    ...split,
    bill: billThrough(split.bill, last),
    seats: split.seats.filter(({ id }) => id === OWNER_SEAT || ids.has(id)),
    arrangements,
    kept: only(kept, (_, date) => date <= last),
    transfers: only(transfers, (own) => own.length > 0),
  }
}

export interface Inviting {
  linkFor: (splitId: string, token: string) => string
  mailsInvitations: boolean
}

/** All of a split that may leave the server for one user, or `null` if that is nothing. */
export function viewFor(split: Split, userId: string, inviting: Inviting): SplitView | null {
  const own = seatsOf(split, userId)
  const isOwner = userId === split.ownerId
  if (own.length === 0 || (isOwner && split.status === 'deleted')) return null
  // A seat that they declined can still hold a credit of theirs.
  const ids = new Set(split.seats.filter((seat) => seat.userId === userId).map(({ id }) => id))
  const visible = own.every(isFormer) ? pastOf(split, ids) : split
  const seats = visible.seats.map(({ token, ...seat }) => ({
    ...seat,
    inviteUrl: isOwner && token ? inviting.linkFor(split.id, token) : null,
  }))
  return { ...visible, seats, mailsInvitations: inviting.mailsInvitations }
}
