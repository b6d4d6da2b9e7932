import { localDate } from '@dueday/dates'
import {
  balancesOf,
  concernsUser,
  netAmounts,
  OWNER_SEAT,
  personKey,
  seatById,
  seatsOf,
  type Person,
  type SplitView,
} from '@dueday/domain'
import { totalsByCurrency, type Money } from '@dueday/money'

/** Where the user stands with one other person, over all the bills of either. */
export interface Dealing {
  person: Person
  /** Positive where they owe the user. */
  amounts: Money[]
  splits: { split: SplitView; amounts: Money[] }[]
}

export interface Overview {
  invitations: SplitView[]
  splits: SplitView[]
  dealings: Dealing[]
  owedToUser: Money[]
  owedByUser: Money[]
}

const reversed = (one: Money) => ({ ...one, amountMinor: -one.amountMinor })

function dealingsIn(split: SplitView, userId: string, now: number) {
  const balances = balancesOf(split, localDate(now, split.timeZone))
  if (split.ownerId === userId) return [...balances.values()]
  const amounts = balances.get(userId)?.amounts.map(reversed)
  return amounts ? [{ person: seatById(split, OWNER_SEAT), amounts }] : []
}

const alphabet = new Intl.Collator()

export function overviewOf(views: SplitView[], userId: string, now: number): Overview {
  const isInvitation = (split: SplitView) => seatsOf(split, userId).at(-1)?.state === 'invited'
  const current = views
    .filter((split) => concernsUser(split, userId, localDate(now, split.timeZone)))
    .sort((a, b) => alphabet.compare(a.bill.name, b.bill.name))
  const splits = current.filter((split) => !isInvitation(split))

  const byPerson = new Map<string, Dealing>()
  for (const split of splits) {
    for (const { person, amounts } of dealingsIn(split, userId, now)) {
      const before = byPerson.get(personKey(person))
      byPerson.set(personKey(person), {
        person: before?.person.name ? before.person : person,
        amounts: netAmounts([...(before?.amounts ?? []), ...amounts]),
        splits: [...(before?.splits ?? []), { split, amounts }],
      })
    }
  }

  const dealings = [...byPerson.values()]
  // Not netted across bills, so that the total is the one that Home shows.
  const amounts = dealings.flatMap((dealing) => dealing.splits.flatMap((one) => one.amounts))
  const positive = (all: Money[]) => totalsByCurrency(all.filter((one) => one.amountMinor > 0))
  return {
    invitations: current.filter(isInvitation),
    splits,
    dealings,
    owedToUser: positive(amounts),
    owedByUser: positive(amounts.map(reversed)),
  }
}
