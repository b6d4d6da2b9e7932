import type { Money } from '@dueday/money'
import { billPrice } from './bill'
import { toPercent } from './proposal'
import { carriedOver, divide, sumOf, WHOLE_PERCENT } from './shares'
import {
  currentArrangement,
  isSeated,
  OWNER_SEAT,
  personKey,
  type Person,
  type SplitFacts,
} from './split'

interface RosterEntry<P extends Person> {
  person: P
  shareMinor: number
  percent: number | null
}

/** Everyone who is in the split now, with their share of its price or of one that is being typed. */
export function rosterOf<P extends Person>(
  split: Omit<SplitFacts, 'seats'> & { seats: P[] },
  price: Money = billPrice(split.bill),
): RosterEntry<P>[] {
  const current = currentArrangement(split)
  const seated = split.seats.filter(isSeated)
  if (!current)
    return seated.map((person) => ({ person, shareMinor: price.amountMinor, percent: null }))

  const shares = divide(carriedOver(current, billPrice(split.bill), price), price)
  const weights = new Map(current.parts.map(({ seat, weight }) => [seat, weight]))
  weights.set(OWNER_SEAT, WHOLE_PERCENT - sumOf([...weights.values()]))
  return seated.map((person) => ({
    person,
    shareMinor: shares.get(person.id) ?? 0,
    percent: current.method === 'percent' ? toPercent(weights.get(person.id) ?? 0) : null,
  }))
}

/** One seat for each person there has been: their present one, or else their last. */
export function latestSeats<P extends Person>({ seats }: { seats: P[] }): P[] {
  return [
    ...new Map(
      [...seats, ...seats.filter(isSeated)].map((seat) => [personKey(seat), seat]),
    ).values(),
  ]
}
