import { LAST_DATE, laterDate, type CalendarDate, type DateRange } from '@dueday/dates'
import type { Money } from '@dueday/money'
import { datesOf, datesWithin, sooner } from '../date-order'
import { valueOn, type DueDate } from '../expenses'
import { billDatesFrom, comingDate } from './bill'
import { excusedSeats, linesOf, type Line } from './lines'
import { arrangementOn, type Arrangement, type SplitFacts } from './split'

/** One due date of a split. Its shares always sum to its amount. */
export interface Period extends Money {
  date: CalendarDate
  /** The bill's own. A `skipped` date has no amount, and is only listed if someone had paid it. */
  state: DueDate['state']
  /** Dates with the same shares and no transfer have the very same array. */
  lines: Line[]
}

const firstSharedDate = (split: SplitFacts) => split.arrangements[0]?.from ?? LAST_DATE

export function lastSharedDate({ arrangements, kept }: SplitFacts): CalendarDate {
  const last = arrangements.at(-1)
  return last && !last.arrangement ? laterDate(last.from, datesOf(kept).at(-1) ?? '') : LAST_DATE
}

/** The bill's dates, and those that were paid for and then paused or moved away. */
function* datesIn(split: SplitFacts, { from, through }: DateRange, today: CalendarDate) {
  const paidFor = datesWithin(split.transfers, from, through)
  const dropped = (date: CalendarDate) =>
    ({ ...valueOn(split.bill.terms.price, date), date, state: 'skipped' }) as const
  let next = 0
  for (const due of billDatesFrom(split.bill, from, today, through)) {
    for (let date = paidFor[next]; date && date <= due.date; date = paidFor[(next += 1)]) {
      if (date < due.date) yield dropped(date)
    }
    yield due
  }
  yield* paidFor.slice(next).map(dropped)
}

/** The split's due dates in order from `from` on. It is lazy: stop when you have enough. */
export function* periodsFrom(
  split: SplitFacts,
  from: CalendarDate,
  today: CalendarDate,
  through = LAST_DATE,
): Generator<Period> {
  const excused = excusedSeats(split.seats)
  const range = {
    from: laterDate(from, firstSharedDate(split)),
    through: sooner(through, lastSharedDate(split)),
  }
  let usual: (Money & { arrangement: Arrangement; lines: Line[] }) | undefined

  for (const due of datesIn(split, range, today)) {
    const { date, currency, state } = due
    const arrangement = arrangementOn(split, date)
    const transfers = split.transfers[date]
    if (!arrangement || (state === 'skipped' && !transfers)) continue

    const price = { amountMinor: state === 'skipped' ? 0 : due.amountMinor, currency }
    if (transfers) {
      yield { ...price, date, state, lines: linesOf(arrangement, price, transfers, excused) }
      continue
    }
    if (
      usual?.arrangement !== arrangement ||
      usual.amountMinor !== price.amountMinor ||
      usual.currency !== currency
    ) {
      usual = { ...price, arrangement, lines: linesOf(arrangement, price, [], excused) }
    }
    yield { ...price, date, state, lines: usual.lines }
  }
}

export function periodsIn(split: SplitFacts, range: DateRange, today: CalendarDate): Period[] {
  return [...periodsFrom(split, range.from, today, range.through)]
}

export function periodOn(split: SplitFacts, date: CalendarDate, today: CalendarDate) {
  return periodsIn(split, { from: date, through: date }, today).at(0)
}

/** The last date that a list of payments shows: the first due date on or after today. */
export function listedThrough(split: SplitFacts, today: CalendarDate): CalendarDate {
  return comingDate(split.bill, today) ?? LAST_DATE
}
