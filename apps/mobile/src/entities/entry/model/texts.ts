import { daysBetween, type CalendarDate } from '@dueday/dates'
import type { Cadence } from '@dueday/domain'
import { t } from 'i18next'
import { dates } from '@/shared/lib/dates'

const COUNTED_DAYS = 7

/** Near dates are counted in days. Far ones are named, unless the date is on show already. */
export function dueText(date: CalendarDate, today: CalendarDate, { named = true } = {}): string {
  const days = daysBetween(today, date)
  if (days < 0) return t('bills:due.late', { count: -days })
  if (days === 0) return t('bills:due.today')
  if (days === 1) return t('bills:due.tomorrow')
  if (days <= COUNTED_DAYS || !named) return t('bills:due.inDays', { count: days })
  return dayText(date, today)
}

/** A date, with its year only where that is not this one. */
export function dayText(date: CalendarDate, today: CalendarDate): string {
  return dates.format(date, date.startsWith(today.slice(0, 4)) ? 'short' : 'medium')
}

export function cycleText({ cycle, customDays }: Cadence): string {
  if (cycle === 'custom') return t('bills:cycle.days', { count: customDays ?? 1 })
  return t(`bills:cycle.${cycle}`)
}

export const leadText = (days: number) => t('bills:lead.days', { count: days })

/** Only late money and today's stand out. */
export function dueTone(date: CalendarDate, today: CalendarDate) {
  if (date === today) return 'warning'
  return date < today ? 'danger' : undefined
}
