import { useTranslation } from 'react-i18next'
import { dates } from '@/shared/lib/dates'
import { money } from '@/shared/lib/money'
import { IconCircle } from '@/shared/ui/icon'
import { Row } from '@/shared/ui/row'
import type { timelineOf } from '../model/timeline'

const MARKS = {
  success: { name: 'checkmark', color: 'success' },
  failed: { name: 'close', color: 'danger' },
  pending: { name: 'time', color: 'primary' },
} as const

type Props = { charge: ReturnType<typeof timelineOf>[number]; currency: string }

export function ChargeRow({ charge, currency }: Props) {
  const { t } = useTranslation('billing')
  const { result, failureReason, cause, attemptedAt } = charge
  const date = dates.format(charge.periodDate, 'medium')
  const isOnItsDay = cause === 'scheduled' && dates.instant(attemptedAt, 'medium') === date
  const reason = t('history.period', { cause: t(`history.cause.${cause}`), date })
  return (
    <Row
      testID="attempt"
      leading={<IconCircle size={32} {...MARKS[result]} />}
      title={failureReason ? t(`reason.${failureReason}`) : t(`history.result.${result}`)}
      subtitle={isOnItsDay ? date : `${dates.instant(attemptedAt, 'dateTime')}\n${reason}`}
      value={money.format(charge.amountMinor, currency)}
    />
  )
}
