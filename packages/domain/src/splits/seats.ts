import type { CalendarDate } from '@dueday/dates'
import { blankSeat, rearrange, type Account } from './changes'
import {
  currentArrangement,
  isSeated,
  seatById,
  type Seat,
  type SeatState,
  type Split,
} from './split'

export function withSeat(split: Split, id: number, changes: Partial<Seat>): Split {
  return {
    ...split,
    seats: split.seats.map((one) => (one.id === id ? { ...one, ...changes } : one)),
  }
}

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
