import type { CalendarDate } from '@dueday/dates'
import {
  OWNER_SEAT,
  personName,
  seatById,
  type Line,
  type Period,
  type Person,
  type SplitView,
} from '@dueday/domain'
import type { Money } from '@dueday/money'
import { t } from 'i18next'
import { money } from '@/shared/lib/money'
import type { Tone } from '@/shared/ui/tones'

export function nameFor(person: Person, userId: string): string {
  return person.userId === userId ? t('splits:you') : personName(person) || t('splits:someone')
}

export const ownerName = (split: SplitView) => personName(seatById(split, OWNER_SEAT))

/** Currencies are never added, so each stands by itself. Signs are dropped: words give the way. */
export function amountsText(amounts: Money[]): string {
  return amounts.map((one) => money.format(Math.abs(one.amountMinor), one.currency)).join(' + ')
}

export function lineStatus(
  line: Line,
  { date, currency, state }: Period,
  today: CalendarDate,
): { label: string; tone: Tone } {
  if (line.seat === OWNER_SEAT) {
    return {
      label: t(`splits:line.${state === 'paid' ? 'paidBill' : 'paysBill'}`),
      tone: 'neutral',
    }
  }
  const amount = amountsText([{ amountMinor: line.owedMinor, currency }])
  const isLate = date < today
  if (line.owedMinor < 0) return { label: t('splits:line.overpaid', { amount }), tone: 'warning' }
  if (line.owedMinor > 0 && line.owedMinor < line.shareMinor) {
    return { label: t('splits:line.partly', { amount }), tone: isLate ? 'danger' : 'warning' }
  }
  if (line.owedMinor > 0) {
    return {
      label: t(`splits:line.${isLate ? 'late' : 'open'}`),
      tone: isLate ? 'danger' : 'neutral',
    }
  }
  if (line.waivedMinor > 0) return { label: t('splits:line.waived'), tone: 'neutral' }
  if (line.paidAt === null) return { label: t('splits:line.nothing'), tone: 'neutral' }
  return { label: t('splits:line.paid'), tone: 'success' }
}
