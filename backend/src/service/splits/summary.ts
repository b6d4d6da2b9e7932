import type { SplitSummary } from '@dueday/api'
import type { CalendarDate } from '@dueday/dates'
import {
  balancesOf,
  billFields,
  comingDate,
  isFormer,
  lastPaidDates,
  latestSeats,
  personKey,
  rosterOf,
  type Bill,
  type SeatView,
  type Split,
  type SplitView,
} from '@dueday/domain'
import { notFound } from '../refusal'
import type { Turn } from './access'
import { viewsFor } from './views'

export function billSummary(bill: Bill, today: CalendarDate) {
  const { name, category, amountMinor, currency, cycle, customDays } = billFields(bill, today)
  return {
    name,
    category,
    amountMinor,
    currency,
    cycle,
    customDays,
    nextDueDate: comingDate(bill, today),
  }
}

export function toSummary(view: SplitView, today: CalendarDate): SplitSummary {
  const balances = balancesOf(view, today)
  const paidDates = lastPaidDates(view)
  const describe = (seat: SeatView) => ({
    userId: seat.userId,
    email: seat.email,
    displayName: seat.name,
    paidForDueDate: paidDates.get(personKey(seat)) ?? null,
    balance: balances.get(personKey(seat))?.amounts ?? [],
  })
  const seated = rosterOf(view).map(({ person, shareMinor, percent }) => ({
    ...describe(person),
    shareMinor,
    percent,
    inviteState: person.state === 'accepted' ? ('accepted' as const) : ('invited' as const),
    inviteUrl: person.inviteUrl,
  }))
  const gone = latestSeats(view).filter(
    ({ email }) => !seated.some((member) => member.email === email),
  )
  const nothing = {
    shareMinor: 0,
    percent: null,
    inviteState: 'declined',
    inviteUrl: null,
  } as const
  const declined = gone.filter(({ state }) => state === 'declined')
  const methods = view.arrangements.flatMap(({ arrangement }) => arrangement?.method ?? [])

  return {
    id: view.id,
    expenseId: view.expenseId,
    ownerId: view.ownerId,
    ...billSummary(view.bill, today),
    method: methods.at(-1) ?? 'equal',
    version: view.version,
    ended: view.status !== 'running',
    members: [...seated, ...declined.map((seat) => ({ ...describe(seat), ...nothing }))],
    formerMembers: gone
      .filter(
        (seat) => isFormer(seat) || (seat.state === 'withdrawn' && balances.has(personKey(seat))),
      )
      .map(describe),
    mailsInvitations: view.mailsInvitations,
  }
}

/** The answer to a write: the split as the caller now sees it. */
export function summaryAfter({ work, user, today }: Turn, split: Split): SplitSummary {
  const [view] = viewsFor(work.context, [split], user.id)
  if (!view) throw notFound('split')
  return toSummary(view, today)
}
