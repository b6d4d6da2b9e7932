import {
  daysBetween,
  formatDate,
  formatInstant,
  type CalendarDate,
  type DateStyle,
} from '@dueday/dates'
import { t } from 'i18next'
import { deviceTimeZone, LOCALE } from '@/shared/config/device'

/** Dates and times in the device's locale. */
export const dates = {
  /** A calendar date or a month. */
  format: (date: CalendarDate, style?: DateStyle) => formatDate(date, LOCALE, style),

  /** An ISO instant, in the device's zone. */
  instant: (instant: string, style?: DateStyle) =>
    formatInstant(Date.parse(instant), deviceTimeZone(), LOCALE, style),

  hour: (hour: number) => formatInstant(Date.UTC(2000, 0, 1, hour), 'UTC', LOCALE, 'time'),

  /** `today`, `tomorrow`, `in 3 days`, `2 days ago`. Hermes has no Intl.RelativeTimeFormat. */
  relative(date: CalendarDate, today: CalendarDate): string {
    const days = daysBetween(today, date)
    if (days === 0) return t('relative.today')
    return t(days > 0 ? 'relative.future' : 'relative.past', { count: Math.abs(days) })
  },
}
