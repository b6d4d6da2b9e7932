// Who is told of a change follows from comparing the split before and after it, so that no way of
// changing one, by its owner, a member or an edit of its bill, can forget somebody.
import type { CalendarDate } from '@dueday/dates'
import type { Alert, AlertSubject, AlertType } from '../alerts'
import { datesOf } from '../date-order'
import { balancesOf, type Balance } from './balances'
import { billFields, billPrice, comingDate } from './bill'
import { periodOn } from './periods'
import { rosterOf } from './roster'
import {
  isFormer,
  isSeated,
  OWNER_SEAT,
  personKey,
  personName,
  seatById,
  type Person,
  type SplitFacts,
} from './split'

export interface SplitNews {
  type: AlertType
  message: string
  params?: AlertSubject['params']
  /** Tells this occasion from others of its wording. */
  occasion: string
  /** Whom or what it is about, where a day may bring several such alerts. */
  about?: string | number
}

export function splitAlert(split: SplitFacts, news: SplitNews): Alert {
  const { type, message, params, occasion, about } = news
  const owner = personName(seatById(split, OWNER_SEAT))
  return {
    type,
    topic: 'split',
    refId: split.id,
    message,
    params: { name: split.bill.name, owner, ...params },
    key: `${type}:${split.id}:${message}:${occasion}`,
    ...(about !== undefined && { item: `${split.id}:${about}` }),
  }
}

function snapshot(split: SplitFacts, today: CalendarDate) {
  const { status } = billFields(split.bill, today)
  return {
    split,
    price: billPrice(split.bill),
    status: status === 'trial' ? 'active' : status,
    coming: comingDate(split.bill, today),
    shares: new Map(rosterOf(split).map(({ person, shareMinor }) => [person.id, shareMinor])),
  }
}
type Snapshot = ReturnType<typeof snapshot>
type Told = Omit<SplitNews, 'occasion'>

/** Skipping a long backlog in one step is no reason for a mail about each of its dates. */
const MOST_DATES_TOLD = 3

/** The last dates that were corrected, skipped or brought back, with their shares then and now. */
function alteredDates(before: SplitFacts, after: SplitFacts, today: CalendarDate) {
  const isSkipped = ({ bill }: SplitFacts, date: CalendarDate) =>
    bill.marks[date]?.state === 'skipped'
  const amountOn = ({ bill }: SplitFacts, date: CalendarDate) =>
    bill.corrections[date]?.price.amountMinor
  const altered = [
    ...datesOf(after.bill.marks).filter(
      (date) => isSkipped(before, date) !== isSkipped(after, date),
    ),
    ...datesOf(after.bill.corrections).filter(
      (date) => amountOn(before, date) !== amountOn(after, date),
    ),
  ]
  return [...new Set(altered)]
    .sort()
    .slice(-MOST_DATES_TOLD)
    .map((date) => ({
      date,
      earlier: periodOn(before, date, today),
      now: periodOn(after, date, today),
    }))
}

function dateNews(seat: Person, dates: ReturnType<typeof alteredDates>): Told[] {
  return dates.flatMap(({ date, earlier, now }): Told[] => {
    const [was = 0, shareMinor = 0] = [earlier, now].map(
      (period) => period?.lines.find((line) => line.seat === seat.id)?.shareMinor,
    )
    if (was === shareMinor) return []
    const told = { type: 'share_changed', about: date } as const
    if (!now?.amountMinor) return [{ ...told, message: 'splitDateSkipped', params: { date } }]
    const params = { date, shareMinor, amountMinor: now.amountMinor, currency: now.currency }
    return [
      {
        ...told,
        message: earlier?.amountMinor ? 'shareOnDateChanged' : 'splitDateRestored',
        params,
      },
    ]
  })
}

const STATUS_MESSAGES = {
  active: 'splitResumed',
  paused: 'splitPaused',
  cancelled: 'splitCancelled',
}

function termsNews(seat: Person, before: Snapshot, after: Snapshot): Told[] {
  const shareMinor = after.shares.get(seat.id) ?? 0
  const params = { ...after.price, shareMinor }
  const told = (message: string, extra = {}): Told[] => [
    { type: 'share_changed', message, params: { ...params, ...extra } },
  ]
  if (before.status !== after.status) return told(STATUS_MESSAGES[after.status])
  if (before.shares.get(seat.id) !== shareMinor || before.price.currency !== after.price.currency) {
    return told('shareChanged')
  }
  const schedule = ({ split: { bill } }: Snapshot) =>
    JSON.stringify(
      [bill.terms.cadence, bill.terms.startDate, bill.terms.trialEndDate].map(
        (terms) => terms.at(-1)?.value,
      ),
    )
  const moved = schedule(before) !== schedule(after)
  return moved && after.coming ? told('splitRescheduled', { date: after.coming }) : []
}

function exitNews(seat: Person, after: SplitFacts, balances: Map<string, Balance>): Told {
  if (seat.state === 'withdrawn') return { type: 'split_ended', message: 'splitWithdrawn' }
  const message = { running: 'splitRemoved', ended: 'splitEnded', deleted: 'splitDeleted' }[
    after.status
  ]
  const owed = balances.get(personKey(seat))?.amounts.find(({ amountMinor }) => amountMinor > 0)
  return { type: 'split_ended', message: owed ? `${message}Owing` : message, params: { ...owed } }
}

const ANSWERS: Partial<Record<Person['state'], string>> = {
  accepted: 'splitAccepted',
  declined: 'splitDeclined',
  left: 'splitLeft',
  erased: 'splitMemberGone',
}

/** The alerts that a change of people, shares or the bill brings. Payments have their own. */
export function newsOf(before: SplitFacts, after: SplitFacts, today: CalendarDate) {
  const [earlier, now] = [snapshot(before, today), snapshot(after, today)]
  const dates = alteredDates(before, after, today)
  let balances: Map<string, Balance> | undefined
  const lastBalances = () =>
    (balances ??= balancesOf(after.status === 'deleted' ? before : after, today))
  const alerts: { userId: string; alert: Alert }[] = []
  const tell = (userId: string | null, ...news: Told[]) => {
    for (const told of news) {
      const figures = Object.values(told.params ?? {}).filter((value) => typeof value === 'number')
      const occasion = [today, after.version, told.about, ...figures].join(':')
      if (userId) alerts.push({ userId, alert: splitAlert(after, { ...told, occasion }) })
    }
  }

  for (const seat of after.seats.filter(({ id }) => id !== OWNER_SEAT)) {
    const was = before.seats[seat.id]
    const share = (id: number) => ({ ...now.price, shareMinor: now.shares.get(id) ?? 0 })
    const answer = was && isSeated(was) && was.state !== seat.state && ANSWERS[seat.state]

    if (answer) {
      const whose = seat.state === 'accepted' ? seat.id : OWNER_SEAT
      const params = { ...share(whose), person: personName(seat) }
      tell(after.ownerId, { type: 'split_answered', message: answer, params, about: seat.id })
    } else if (seat.state === 'invited' && !was?.userId) {
      tell(seat.userId, {
        type: 'split_request',
        message: 'splitInvitation',
        params: share(seat.id),
      })
    } else if (isSeated(seat)) {
      tell(seat.userId, ...termsNews(seat, earlier, now), ...dateNews(seat, dates))
    } else if (was && isSeated(was)) {
      tell(seat.userId, exitNews(seat, after, lastBalances()))
    } else if (isFormer(seat) && after.status === 'deleted' && before.status !== 'deleted') {
      const news = exitNews(seat, after, lastBalances())
      if (news.message.endsWith('Owing')) tell(seat.userId, news)
    } else if (isFormer(seat)) {
      tell(seat.userId, ...dateNews(seat, dates))
    }
  }
  return alerts
}
