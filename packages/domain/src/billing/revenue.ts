import { shiftMonth, type CalendarMonth } from '@dueday/dates'

const REVENUE_MONTHS = 12

/** The earliest month that `revenueByMonth` reads: the one that its first is compared with. */
export function firstRevenueMonth(thisMonth: CalendarMonth): CalendarMonth {
  return shiftMonth(thisMonth, -REVENUE_MONTHS)
}

/** The 12 months ending with this one, each with its growth on the month before. */
export function revenueByMonth(
  collectedIn: (month: CalendarMonth) => number,
  thisMonth: CalendarMonth,
) {
  return Array.from({ length: REVENUE_MONTHS }, (_, index) => {
    const month = shiftMonth(firstRevenueMonth(thisMonth), index + 1)
    const amountMinor = collectedIn(month)
    const before = collectedIn(shiftMonth(month, -1))
    const growthPercent = before ? Math.round(((amountMinor - before) * 1000) / before) / 10 : null
    return { month, amountMinor, growthPercent }
  })
}
