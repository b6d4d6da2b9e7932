import { totalsByCurrency, type Money } from '@dueday/money'
import { otherShares } from './shares'
import {
  isFormer,
  isSeated,
  OWNER_SEAT,
  type Arrangement,
  type Person,
  type Transfer,
} from './split'

/** One seat's part in one due date. */
export interface Line {
  seat: number
  shareMinor: number
  paidMinor: number
  waivedMinor: number
  /** Negative where too much was paid. The owner never owes. */
  owedMinor: number
  paidAt: number | null
  /** Paid before the date changed its currency, and so to be paid back. */
  strays: Money[]
}

/** Sums for each currency, without those that come to nothing. */
export function netAmounts(amounts: Iterable<Money>): Money[] {
  return totalsByCurrency(amounts).filter(({ amountMinor }) => amountMinor !== 0)
}

/** Seats that never agreed to pay, or whose person is gone for good. */
export function excusedSeats(seats: Person[]): Set<number> {
  return new Set(seats.filter((seat) => !isSeated(seat) && !isFormer(seat)).map(({ id }) => id))
}

const blankLine = (seat: number): Line => ({
  seat,
  shareMinor: 0,
  paidMinor: 0,
  waivedMinor: 0,
  owedMinor: 0,
  paidAt: null,
  strays: [],
})

/** Each seat's transfers, summed. Its share is still to be set against them. */
function transferred(transfers: Transfer[], currency: string): Map<number, Line> {
  const lines = new Map<number, Line>()
  for (const transfer of transfers) {
    const line = lines.get(transfer.seat) ?? blankLine(transfer.seat)
    lines.set(transfer.seat, line)
    if (transfer.kind === 'waived') {
      if (transfer.currency === currency) line.waivedMinor += transfer.amountMinor
      continue
    }
    line.paidAt ??= transfer.at
    if (transfer.currency === currency) line.paidMinor += transfer.amountMinor
    else line.strays = netAmounts([...line.strays, transfer])
  }
  return lines
}

/** The lines of one amount, the owner's first. An excused seat's unpaid share is the owner's. */
export function linesOf(
  arrangement: Arrangement,
  price: Money,
  transfers: Transfer[],
  excused: Set<number>,
): Line[] {
  const shares = otherShares(arrangement, price)
  const moved = transferred(transfers, price.currency)
  const owner = blankLine(OWNER_SEAT)
  owner.shareMinor = price.amountMinor
  owner.paidAt = transfers.find(({ seat }) => seat === OWNER_SEAT)?.at ?? null

  const lines = [owner]
  arrangement.parts.forEach(({ seat }, index) => {
    const line = moved.get(seat) ?? blankLine(seat)
    if (excused.has(seat) && line.paidAt === null) return
    const share = shares[index] ?? 0
    line.shareMinor = excused.has(seat) ? Math.min(share, line.paidMinor) : share
    // A waiver only ever cancels a debt. If the share shrinks, it does not turn into a credit.
    line.waivedMinor = Math.min(line.waivedMinor, Math.max(0, line.shareMinor - line.paidMinor))
    line.owedMinor = line.shareMinor - line.paidMinor - line.waivedMinor
    owner.shareMinor -= line.shareMinor
    lines.push(line)
  })
  return lines
}

export const isEven = ({ owedMinor, strays }: Line) => owedMinor === 0 && strays.length === 0

/** What a line adds to its seat's balance. */
export function debtsOf({ owedMinor, strays }: Line, currency: string): Money[] {
  const credits = strays.map((paid) => ({ ...paid, amountMinor: -paid.amountMinor }))
  return owedMinor === 0 ? credits : [{ amountMinor: owedMinor, currency }, ...credits]
}
