import type { CalendarDate } from '@dueday/dates'
import type { Money } from '@dueday/money'
import { countEarly } from '../date-order'
import type { Bill } from './bill'

export const SPLIT_METHODS = ['equal', 'percent', 'fixed'] as const
export type SplitMethod = (typeof SPLIT_METHODS)[number]

export const SEAT_STATES = [
  'invited',
  'accepted',
  'declined',
  'withdrawn',
  'left',
  'removed',
  'erased',
] as const
export type SeatState = (typeof SEAT_STATES)[number]

export const MAX_SPLIT_PEOPLE = 50
export const OWNER_SEAT = 0

/** One person's stay in a split. Inviting them again opens a new seat, so old dates never change. */
export interface Seat {
  id: number
  /** The address that was invited, which need not be that of the account that took the link. */
  email: string
  userId: string | null
  name: string | null
  state: SeatState
  /** It was accepted at some time, so its shares count as that user's spending. */
  joined: boolean
  /** The secret of an invitation that is still open. */
  token: string | null
  nudgedOn: CalendarDate | null
}

/** How an amount is divided. The owner has no part: they hold whatever the parts leave. */
export interface Arrangement {
  method: SplitMethod
  /** A weight is hundredths of a percent, or minor units of `price`. Equal shares ignore it. */
  parts: { seat: number; weight: number }[]
  /** The price at which it was made. */
  price: Money
}

/** Money that changed hands for one seat and date, or was let go. Paying back is negative. */
export interface Transfer extends Money {
  seat: number
  kind: 'paid' | 'waived'
  at: number
}

/** A split with its whole history. Shares and balances are derived from it, never stored. */
export interface Split {
  id: string
  expenseId: string
  ownerId: string
  /** The owner's, whose calendar says for everyone when a day has ended. */
  timeZone: string
  /** Raised when people or their parts change, so that a form can tell that it is stale. */
  version: number
  /** `deleted` is the state of one whose bill is gone. Only what was paid is left of it. */
  status: 'running' | 'ended' | 'deleted'
  bill: Bill
  seats: Seat[]
  /** Ascending, each in force until the next. With `null` the bill is not split. */
  arrangements: { from: CalendarDate; arrangement: Arrangement | null }[]
  /** Dates that someone had paid ahead when the arrangement changed. */
  kept: Record<CalendarDate, Arrangement>
  transfers: Record<CalendarDate, Transfer[]>
}

export interface SeatView extends Omit<Seat, 'token'> {
  /** For the owner alone. */
  inviteUrl: string | null
}

/** What one user may know of a split. Every rule that only reads takes this or a `Split`. */
export interface SplitView extends SplitFacts {
  seats: SeatView[]
  /** False where the server has no mail, so that the owner must pass links on. */
  mailsInvitations: boolean
}

export interface SplitFacts extends Omit<Split, 'seats'> {
  seats: Person[]
}

export type Person = Omit<Seat, 'token'>

export const isSeated = ({ state }: Person) => state === 'invited' || state === 'accepted'

/** Gone, but with whatever they already owed. */
export const isFormer = ({ state }: Person) => state === 'left' || state === 'removed'

/** One person can have had several seats. */
export const personKey = ({ userId, email }: Person) => userId ?? email

export const personName = ({ name, email }: Person) => name ?? email

/** The seats through which a user sees the split, oldest first. */
export function seatsOf<S extends Person>(split: { seats: S[] }, userId: string): S[] {
  return split.seats.filter((seat) => seat.userId === userId && (isSeated(seat) || isFormer(seat)))
}

export function seatById<S extends Person>(split: { seats: S[] }, id: number): S {
  const seat = split.seats.find((candidate) => candidate.id === id)
  if (!seat) throw new RangeError(`The split has no seat ${id}`)
  return seat
}

export function currentArrangement({ arrangements }: SplitFacts): Arrangement | null {
  return arrangements.at(-1)?.arrangement ?? null
}

export function arrangementOn(split: SplitFacts, date: CalendarDate): Arrangement | null {
  const { arrangements, kept } = split
  const begun = countEarly(arrangements, ({ from }) => from <= date)
  return kept[date] ?? arrangements[begun - 1]?.arrangement ?? null
}
