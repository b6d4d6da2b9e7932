import type { CalendarDate } from '@dueday/dates'
import { OWNER_SEAT, type Period, type SplitView } from '@dueday/domain'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { amountsText } from '@/entities/split'
import { ShareRows } from '@/features/settle-share'
import { dates } from '@/shared/lib/dates'
import { Badge } from '@/shared/ui/badge'
import { Card } from '@/shared/ui/card'
import { Icon } from '@/shared/ui/icon'
import { Pressable } from '@/shared/ui/pressable'
import { Box } from '@/shared/ui/primitives'
import { Text } from '@/shared/ui/text'

type Props = { split: SplitView; period: Period; today: CalendarDate; startsOpen: boolean }

const MOST_ROWS_UNASKED = 8

export function PeriodCard({ split, period, today, startsOpen }: Props) {
  const { t } = useTranslation('splits')
  const [open, setOpen] = useState(startsOpen && period.lines.length <= MOST_ROWS_UNASKED)
  const known = new Set(split.seats.map(({ id }) => id))
  const shares = period.lines.filter(({ seat }) => seat !== OWNER_SEAT && known.has(seat))
  const paid = shares.filter(({ owedMinor }) => owedMinor <= 0).length
  const allPaid = paid === shares.length
  const isLate = !allPaid && period.date < today
  const isSkipped = period.state === 'skipped'

  return (
    <Card rows testID={`period-${period.date}`}>
      <Pressable
        testID="period-toggle"
        aria-expanded={open}
        className="flex-row items-center gap-2 py-2.5"
        onPress={() => setOpen(!open)}
      >
        <Box className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Box className="max-w-full">
            <Text variant="strong">{dates.format(period.date)}</Text>
            <Text variant="muted">{isSkipped ? t('detail.skipped') : amountsText([period])}</Text>
          </Box>
          {shares.length > 0 && !isSkipped && (
            <Badge
              className="self-center"
              tone={allPaid ? 'success' : isLate ? 'danger' : 'neutral'}
              icon={allPaid ? 'checkmark' : isLate ? 'alert-circle' : undefined}
              label={t('detail.paidCount', { paid, count: shares.length })}
            />
          )}
        </Box>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
      </Pressable>
      {open && (
        <Box className="border-t border-subtle">
          <ShareRows split={split} period={period} />
        </Box>
      )}
    </Card>
  )
}
