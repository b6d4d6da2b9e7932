import type { CalendarDate } from '@dueday/dates'
import {
  isSeated,
  latestSeats,
  personKey,
  rosterOf,
  type Balance,
  type SeatView,
  type SplitView,
} from '@dueday/domain'

/** A split as one user sees it today. */
export interface Viewing {
  split: SplitView
  userId: string
  balances: Map<string, Balance>
  today: CalendarDate
}

export interface Member {
  seat: SeatView
  /** `null` for someone who has gone. */
  shareMinor: number | null
  balance: Balance | undefined
}

/** Everyone in the split, then those who declined or have gone with money unsettled. */
export function membersOf(split: SplitView, balances: Map<string, Balance>): Member[] {
  const roster = split.status === 'running' ? rosterOf(split) : []
  const shares = new Map(roster.map(({ person, shareMinor }) => [person.id, shareMinor]))
  return latestSeats(split)
    .map((seat) => ({
      seat,
      shareMinor: shares.get(seat.id) ?? null,
      balance: balances.get(personKey(seat)),
    }))
    .filter(
      ({ seat, balance, shareMinor }) =>
        shareMinor !== null || balance || seat.state === 'declined',
    )
    .sort((a, b) => Number(isSeated(b.seat)) - Number(isSeated(a.seat)))
}
