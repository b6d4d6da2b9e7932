import type { CalendarDate } from '@dueday/dates'
import { listedThrough, periodOn, seatById, type SplitView } from '@dueday/domain'
import { t } from 'i18next'
import { lineStatus } from '@/entities/split'
import { dates } from '@/shared/lib/dates'

/** Whether each person has paid the coming date, by address. */
export function standingsIn(
  split: SplitView | undefined,
  today: CalendarDate,
): Map<string, string> {
  const period = split?.status === 'running' && periodOn(split, listedThrough(split, today), today)
  if (!period) return new Map()
  const date = dates.format(period.date, 'short')
  return new Map(
    period.lines.map((line) => [
      seatById(split, line.seat).email,
      t('splits:setup.standing', { date, status: lineStatus(line, period, today).label }),
    ]),
  )
}
