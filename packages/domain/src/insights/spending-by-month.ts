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
  return Array.from({ length: CHART_MONTHS }, (_, index) => {
    const month = shiftMonth(monthOf(today), index + 1 - CHART_MONTHS)
    const amountMinor = entriesIn(data, monthRange(month), today)
      .filter((entry) => entry.currency === currency)
      .reduce((sum, { ownMinor }) => sum + ownMinor, 0)
    return { month, amountMinor }
  })
}
