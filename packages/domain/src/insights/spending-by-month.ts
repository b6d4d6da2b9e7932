import {
  monthOf,
  monthRange,
  shiftMonth,
  type CalendarDate,
  type CalendarMonth,
} from '@dueday/dates'
import { entriesIn, type PersonalData } from '../personal'

const CHART_MONTHS = 12

export interface MonthAmount {
  month: CalendarMonth
  amountMinor: number
}

/** The user's own part of what fell due in one currency, in the 12 months ending with this one. */
export function spendingByMonth(
  data: PersonalData,
  currency: string,
  today: CalendarDate,
): MonthAmount[] {
  const months = Array.from({ length: CHART_MONTHS }, (_, index) =>
    shiftMonth(monthOf(today), index + 1 - CHART_MONTHS),
  )
  const range = { from: `${months[0]}-01`, through: monthRange(monthOf(today)).through }
  const sums = new Map<CalendarMonth, number>()
  for (const entry of entriesIn(data, range, today)) {
    const month = monthOf(entry.date)
    if (entry.currency === currency) sums.set(month, (sums.get(month) ?? 0) + entry.ownMinor)
  }
  return months.map((month) => ({ month, amountMinor: sums.get(month) ?? 0 }))
}
