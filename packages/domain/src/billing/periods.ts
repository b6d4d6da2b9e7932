import type { CalendarDate } from '@dueday/dates'
import { firstIndexFrom, nthDate } from '../expenses'
import type { PayerSubscription } from './subscription'

type Calendar = Pick<PayerSubscription, 'anchorDate' | 'interval'>

export function periodDate({ anchorDate, interval }: Calendar, period: number): CalendarDate {
  return nthDate(anchorDate, { cycle: interval }, period)
}

export function firstPeriodFrom({ anchorDate, interval }: Calendar, date: CalendarDate): number {
  return firstIndexFrom(anchorDate, { cycle: interval }, date)
}
