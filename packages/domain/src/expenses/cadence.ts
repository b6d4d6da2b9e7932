import {
  daysBetween,
  everyDays,
  everyMonths,
  monthsBetween,
  type CalendarDate,
} from '@dueday/dates'
import { scaleAmount } from '@dueday/money'

export const CYCLES = ['weekly', 'monthly', 'quarterly', 'yearly', 'custom'] as const
export type Cycle = (typeof CYCLES)[number]

export interface Cadence {
  cycle: Cycle
  /** Set for the custom cycle only. */
  customDays?: number | null
}

const MONTHS_IN: Partial<Record<Cycle, number>> = { monthly: 1, quarterly: 3, yearly: 12 }

const daysIn = ({ cycle, customDays }: Cadence) => (cycle === 'weekly' ? 7 : (customDays ?? 1))

export function countsInMonths({ cycle }: Cadence): boolean {
  return MONTHS_IN[cycle] !== undefined
}

/** Always counted from the anchor: stepping from the date before would lose the 31st for good. */
export function seriesOf(anchor: CalendarDate, cadence: Cadence): (n: number) => CalendarDate {
  const months = MONTHS_IN[cadence.cycle]
  return months ? everyMonths(anchor, months) : everyDays(anchor, daysIn(cadence))
}

export function nthDate(anchor: CalendarDate, cadence: Cadence, n: number): CalendarDate {
  return seriesOf(anchor, cadence)(n)
}

/** The first n whose date is on or after `date`, found without visiting the ones before it. */
export function firstIndexFrom(anchor: CalendarDate, cadence: Cadence, date: CalendarDate): number {
  if (date <= anchor) return 0
  const months = MONTHS_IN[cadence.cycle]
  if (!months) return Math.ceil(daysBetween(anchor, date) / daysIn(cadence))
  const n = Math.floor(monthsBetween(anchor, date) / months)
  return nthDate(anchor, cadence, n) < date ? n + 1 : n
}

export function monthlyEquivalent(amountMinor: number, cadence: Cadence): number {
  const months = MONTHS_IN[cadence.cycle]
  if (months) return scaleAmount(amountMinor, 1, months, 'half-up')
  if (cadence.cycle === 'weekly') return scaleAmount(amountMinor, 52, 12, 'half-up')
  return scaleAmount(amountMinor, 3044, 100 * daysIn(cadence), 'half-up')
}
