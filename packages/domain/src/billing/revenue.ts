import { shiftMonth, type CalendarMonth } from '@dueday/dates'

/** The 12 months ending with this one, after the month that the first is compared with. */
export function revenueMonths(thisMonth: CalendarMonth): CalendarMonth[] {
  return Array.from({ length: 13 }, (_, index) => shiftMonth(thisMonth, index - 12))
}

/** The 12 months ending with this one, each with its growth on the month before. */
export function revenueByMonth(
  collectedIn: (month: CalendarMonth) => number,
  thisMonth: CalendarMonth,
) {
  return revenueMonths(thisMonth)
    .slice(1)
    .map((month) => {
      const amountMinor = collectedIn(month)
      const before = collectedIn(shiftMonth(month, -1))
      const perMille = Math.round(((amountMinor - before) * 1000) / before)
      return { month, amountMinor, growthPercent: before ? perMille / 10 : null }
    })
}
