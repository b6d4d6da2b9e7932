import { totalsByCurrency, type Money } from '@dueday/money'
import { divide, sumOf } from './shares'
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

function lineOf(seat: number, share: number, currency: string, own: Transfer[], excused: boolean) {
  const payments = own.filter(({ kind }) => kind === 'paid')
  const foreign = payments.filter((payment) => payment.currency !== currency)
  const total = (transfers: Transfer[]) =>
    sumOf(transfers.filter((one) => one.currency === currency).map((one) => one.amountMinor))
  const paidMinor = total(payments)
  const shareMinor = excused ? Math.min(share, paidMinor) : share
  // A waiver only ever cancels a debt. If the share shrinks, it does not turn into a credit.
  const waivedMinor = Math.min(
    total(own.filter(({ kind }) => kind === 'waived')),
    Math.max(0, shareMinor - paidMinor),
  )
  return {
    seat,
    shareMinor,
    paidMinor,
    waivedMinor,
    owedMinor: shareMinor - paidMinor - waivedMinor,
    paidAt: payments[0]?.at ?? null,
    strays: foreign.length > 0 ? netAmounts(foreign) : [],
  }
}

/** The lines of one amount, the owner's first. An excused seat's unpaid share is the owner's. */
export function linesOf(
  arrangement: Arrangement,
  price: Money,
  transfers: Transfer[],
  excused: Set<number>,
): Line[] {
  const shares = divide(arrangement, price)
  const ownOf = (seat: number) => transfers.filter((transfer) => transfer.seat === seat)
  const others = arrangement.parts
    .map(({ seat }) =>
      lineOf(seat, shares.get(seat) ?? 0, price.currency, ownOf(seat), excused.has(seat)),
    )
    .filter(({ seat, paidAt }) => !excused.has(seat) || paidAt !== null)
  const owner: Line = {
    seat: OWNER_SEAT,
    shareMinor: price.amountMinor - sumOf(others.map(({ shareMinor }) => shareMinor)),
    paidMinor: 0,
    waivedMinor: 0,
    owedMinor: 0,
    paidAt: ownOf(OWNER_SEAT)[0]?.at ?? null,
    strays: [],
  }
  return [owner, ...others]
}

/** What a line adds to its seat's balance. */
export function debtsOf({ owedMinor, strays }: Line, currency: string): Money[] {
  const credits = strays.map((paid) => ({ ...paid, amountMinor: -paid.amountMinor }))
  return owedMinor === 0 ? credits : [{ amountMinor: owedMinor, currency }, ...credits]
}
