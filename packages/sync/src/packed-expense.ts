// As plain JSON, 2,000 expenses with a few years of payments are twice what a browser stores.
// Packed, a payment takes about 25 characters in place of 120.
import { addDays, daysBetween, FIRST_DATE, type CalendarDate } from '@dueday/dates'
import { PAYMENT_STATES, type Expense, type Mark, type Term } from '@dueday/domain'

type Price = NonNullable<Mark['price']>

/** Days count from the mark before, stamps from the one before, and `price` indexes a list. */
type PackedMark = [
  days: number,
  state: number,
  at: number,
  on: number,
  price: number,
  since?: number,
]

const TERM_FIELDS = ['price', 'cadence', 'startDate', 'trialEndDate', 'status', 'autoPay'] as const
const STAMP_FIELDS = ['name', 'category', 'reminderLeadDays', 'note'] as const

export type PackedExpense = [
  plain: Omit<Expense, 'stamps' | 'terms' | 'marks'>,
  baseAt: number,
  stamps: number[],
  terms: [from: number, at: number, value: unknown][][],
  prices: Price[],
  marks: PackedMark[],
]

const dates = new Map<number, CalendarDate>()
const dayNumber = (date: CalendarDate) => daysBetween(FIRST_DATE, date)

function dateOf(day: number): CalendarDate {
  let date = dates.get(day)
  if (!date) dates.set(day, (date = addDays(FIRST_DATE, day)))
  return date
}

export function packExpense({ stamps, terms, marks, ...plain }: Expense): PackedExpense {
  const baseAt = stamps.name
  const prices: Price[] = []
  const priceIndex = (price: Price) => {
    const index = prices.findIndex(
      ({ amountMinor, currency }) =>
        amountMinor === price.amountMinor && currency === price.currency,
    )
    return index < 0 ? prices.push(price) - 1 : index
  }

  let last = { day: 0, at: baseAt }
  const packedMarks = Object.entries(marks).map(([date, { state, at, on, price, since }]) => {
    const day = dayNumber(date)
    const packed: PackedMark = [
      day - last.day,
      PAYMENT_STATES.indexOf(state),
      at - last.at,
      dayNumber(on) - day,
      price ? priceIndex(price) : -1,
    ]
    if (since !== undefined) packed.push(since)
    last = { day, at }
    return packed
  })

  return [
    plain,
    baseAt,
    STAMP_FIELDS.map((field) => stamps[field] - baseAt),
    TERM_FIELDS.map((field) =>
      terms[field].map(({ from, at, value }) => [dayNumber(from), at - baseAt, value]),
    ),
    prices,
    packedMarks,
  ]
}

function present<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new TypeError('A packed expense lacks a part')
  return value
}

/** Throws if what is given does not have the packed shape. */
export function unpackExpense(packed: PackedExpense): Expense {
  const [plain, baseAt, packedStamps, packedTerms, prices, packedMarks] = packed
  const stamps: Record<string, number> = {}
  STAMP_FIELDS.forEach((field, index) => (stamps[field] = baseAt + present(packedStamps[index])))

  const terms: Record<string, Term<unknown>[]> = {}
  TERM_FIELDS.forEach((field, index) => {
    terms[field] = present(packedTerms[index]).map((term) => ({
      from: dateOf(term[0]),
      at: baseAt + term[1],
      value: term[2],
    }))
  })

  // Made as a dictionary, or the engine would build a class for each run of dates.
  const marks: Expense['marks'] = Object.create(null)
  let day = 0
  let at = baseAt
  // Indexed, not destructured: this runs for every payment before Home can draw.
  for (const entry of packedMarks) {
    day += entry[0]
    at += entry[2]
    const mark: Mark = { state: present(PAYMENT_STATES[entry[1]]), at, on: dateOf(day + entry[3]) }
    if (entry[4] >= 0) mark.price = prices[entry[4]]
    if (entry[5] !== undefined) mark.since = entry[5]
    marks[dateOf(day)] = mark
  }
  // Spread last, since V8 is slow to add fields to a copy.
  return { stamps, terms, marks, ...plain } as Expense
}
