import type { CalendarDate } from '@dueday/dates'
import { listedThrough, seatsOf, splitCommitment, type Entry, type SplitView } from '@dueday/domain'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useUser } from '@/entities/session'
import { amountsText } from '@/entities/split'
import { setShare } from '@/features/settle-share'
import { dates } from '@/shared/lib/dates'
import { OfflineHint } from '@/shared/ui/offline-hint'
import { OnlineButton } from '@/shared/ui/online-button'

/** A member's oldest open share, up to the coming date: a second tap must not pay months ahead. */
export function useNextShare(split: SplitView, userId: string, today: CalendarDate) {
  return useMemo(() => {
    const next = splitCommitment(split, userId, today)?.next
    return next && next.date <= listedThrough(split, today) ? next : null
  }, [split, userId, today])
}

export function PayNextButton({ split, next }: { split: SplitView; next: Entry }) {
  const { t } = useTranslation('splits')
  const own = seatsOf(split, useUser().id).map(({ id }) => id)
  const untouched = !split.transfers[next.date]?.some(({ seat }) => own.includes(seat))
  return (
    <>
      <OfflineHint />
      <OnlineButton
        testID="pay-share"
        icon="checkmark"
        label={t('detail.payNext', {
          amount: amountsText([next]),
          date: dates.format(next.date, 'short'),
        })}
        action={() => setShare({ splitId: split.id, date: next.date, untouched }, 'paid')}
      />
    </>
  )
}
