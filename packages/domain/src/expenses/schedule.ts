import { LAST_DATE, laterDate, type CalendarDate } from '@dueday/dates'
import { firstIndexFrom, nthDate } from './cadence'
import type { ExpenseTerms } from './expense'
import { valueOn } from './terms'

/** The days after `from` on which the schedule was changed. */
function changeDays(
  { cadence, startDate, trialEndDate, status }: ExpenseTerms,
  from: CalendarDate,
) {
  const days: CalendarDate[] = []
  for (const terms of [cadence, startDate, trialEndDate, status]) {
    for (const term of terms) if (term.from > from) days.push(term.from)
  }
  return days.sort()
}

/** The dates that the terms give from `from` on, each stretch by the terms then in force. */
export function* scheduledDates(terms: ExpenseTerms, from: CalendarDate): Generator<CalendarDate> {
  const starts = [from, ...changeDays(terms, from)]
  for (const [index, start] of starts.entries()) {
    if (valueOn(terms.status, start) !== 'active') continue
    const end = starts[index + 1]
    const cadence = valueOn(terms.cadence, start)
    const startDate = valueOn(terms.startDate, start)
    const anchor = laterDate(startDate, valueOn(terms.trialEndDate, start) ?? startDate)
    for (let n = firstIndexFrom(anchor, cadence, start); ; n += 1) {
      const date = nthDate(anchor, cadence, n)
      if (date > LAST_DATE || (end !== undefined && date >= end)) break
      yield date
    }
  }
}
