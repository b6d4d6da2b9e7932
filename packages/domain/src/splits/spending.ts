import { FIRST_DATE, laterDate, type CalendarDate, type DateRange } from '@dueday/dates'
import type { Money } from '@dueday/money'
import { datesOf } from '../date-order'
import type { Commitment, Entry } from '../entries'
import { balancesOf } from './balances'
import { billFields, billPrice } from './bill'
import { excusedSeats, linesOf } from './lines'
import { periodsFrom, periodsIn, type Period } from './periods'
import { divide, sumOf } from './shares'
import { arrangementOn, currentArrangement, OWNER_SEAT, seatsOf, type SplitFacts } from './split'

/** The owner's part of one due date's amount, or with no date, of the current price. */
export function ownShare(split: SplitFacts, date: CalendarDate | null, price: Money): number {
  const arrangement = date ? arrangementOn(split, date) : currentArrangement(split)
  if (!arrangement) return price.amountMinor
  const transfers = (date && split.transfers[date]) || []
  const lines = linesOf(arrangement, price, transfers, excusedSeats(split.seats))
  // What the owner waives, they pay themselves.
  return sumOf(lines.map((line) => (line.seat === OWNER_SEAT ? line.shareMinor : line.waivedMinor)))
}

export function memberOf(split: SplitFacts, userId: string) {
  const seats = seatsOf(split, userId).filter(({ id, joined }) => joined && id !== OWNER_SEAT)
  return {
    hasJoined: seats.length > 0,
    seat: seats.find(({ state }) => state === 'accepted'),
    lineIn: ({ lines }: Period) => lines.find(({ seat }) => seats.some(({ id }) => id === seat)),
  }
}

function payable({ id, bill }: SplitFacts, { amountMinor, currency }: Money) {
  const { name, category } = bill
  const money = { amountMinor, currency, ownMinor: amountMinor }
  return { source: 'share', refId: id, name, category, ...money, automatic: false } as const
}

function entry(
  split: SplitFacts,
  period: Period,
  amountMinor: number,
  state: Entry['state'],
): Entry {
  return { ...payable(split, { amountMinor, currency: period.currency }), date: period.date, state }
}

/**
 * An accepted member's shares. None for the owner, whose bill is counted already. A share that grew
 * after it was paid makes two entries, the paid part and the open one.
 */
export function splitEntries(
  split: SplitFacts,
  userId: string,
  range: DateRange,
  today: CalendarDate,
): Entry[] {
  const { hasJoined, lineIn } = memberOf(split, userId)
  if (!hasJoined) return []
  return periodsIn(split, range, today).flatMap((period) => {
    const line = lineIn(period)
    if (!line) return []
    return [
      entry(split, period, Math.min(line.paidMinor, line.shareMinor), 'paid'),
      entry(split, period, split.status === 'deleted' ? 0 : line.owedMinor, 'due'),
    ].filter(({ amountMinor }) => amountMinor > 0)
  })
}

/** The dates on which a member has something to pay, each with what is open. Lazy. */
export function* openShares(
  split: SplitFacts,
  userId: string,
  from: CalendarDate,
  today: CalendarDate,
) {
  const { hasJoined, lineIn } = memberOf(split, userId)
  if (!hasJoined || split.status === 'deleted') return
  const { kept, transfers, bill } = split
  const lastSpecial = [kept, transfers, bill.corrections, bill.marks]
    .map((dated) => datesOf(dated).at(-1) ?? today)
    .reduce(laterDate, today)
  for (const period of periodsFrom(split, from, today)) {
    const owedMinor = lineIn(period)?.owedMinor ?? 0
    if (owedMinor > 0) yield entry(split, period, owedMinor, 'due')
    // From here on all dates are alike, so a share of nothing is not followed to the year 2100.
    else if (period.date > lastSpecial) return
  }
}

/** A past share that a credit makes up for is not overdue, or it would be paid a second time. */
function nextShare(split: SplitFacts, userId: string, today: CalendarDate): Entry | null {
  const firstFrom = (from: CalendarDate) =>
    openShares(split, userId, from, today).next().value ?? null
  const first = firstFrom(FIRST_DATE)
  const isCovered = first && first.date < today && !balancesOf(split, today).get(userId)?.lateSince
  return isCovered ? firstFrom(today) : first
}

/** A member's share as it stands. After leaving it is listed only while something is owed. */
export function splitCommitment(
  split: SplitFacts,
  userId: string,
  today: CalendarDate,
): Commitment | null {
  const { seat } = memberOf(split, userId)
  const next = nextShare(split, userId, today)
  const arrangement = currentArrangement(split)
  const price = billPrice(split.bill)
  const share = seat && arrangement && divide(arrangement, price).get(seat.id)
  const money = typeof share === 'number' ? { ...price, amountMinor: share } : next
  if (!money) return null
  const { cycle, customDays, status, trialEndDate } = billFields(split.bill, today)
  const standing = { cycle, customDays, trialEndDate, status: seat ? status : 'cancelled' } as const
  return { ...payable(split, money), ...standing, next }
}
