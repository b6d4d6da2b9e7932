import { LAST_DATE, laterDate, type CalendarDate } from '@dueday/dates'
import { sooner } from '../date-order'
import { firstIndexFrom, seriesOf } from './cadence'
import type { ExpenseTerms } from './expense'
import { changeAfter, valueOn } from './terms'

/** The first day after `day` on which the schedule was changed. */
export function rescheduledAfter(terms: ExpenseTerms, day: CalendarDate) {
  return sooner(
    sooner(changeAfter(terms.cadence, day), changeAfter(terms.status, day)),
    sooner(changeAfter(terms.startDate, day), changeAfter(terms.trialEndDate, day)),
  )
}

/** The dates that the terms give in a range, each stretch by the terms then in force. */
export function* scheduledDates(
  terms: ExpenseTerms,
  from: CalendarDate,
  through = LAST_DATE,
): Generator<CalendarDate, undefined> {
  let start: CalendarDate | undefined = from
  while (start !== undefined && start <= through) {
    const end = rescheduledAfter(terms, start)
    if (valueOn(terms.status, start) === 'active') {
      const cadence = valueOn(terms.cadence, start)
      const startDate = valueOn(terms.startDate, start)
      const anchor = laterDate(startDate, valueOn(terms.trialEndDate, start) ?? startDate)
      const dateAt = seriesOf(anchor, cadence)
      for (let n = firstIndexFrom(anchor, cadence, start); ; n += 1) {
        const date = dateAt(n)
        if (date > through || date > LAST_DATE || (end !== undefined && date >= end)) break
        yield date
      }
    }
    start = end
  }
}
