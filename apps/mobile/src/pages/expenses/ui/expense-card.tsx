import type { CalendarDate } from '@dueday/dates'
import type { Commitment } from '@dueday/domain'
import { t } from 'i18next'
import { memo } from 'react'
import { CategoryIcon } from '@/entities/category'
import { cycleText, dueText, dueTone, EntryRow, StatusLine } from '@/entities/entry'
import { Card } from '@/shared/ui/card'

type Props = { item: Commitment; today: CalendarDate }

export const ExpenseCard = memo(function ExpenseCard({ item, today }: Props) {
  const { next, status } = item
  const statusText = status !== 'active' && t(`bills:status.${status}`)
  const kind = item.source === 'share' ? t('bills:entry.share') : cycleText(item)
  return (
    <Card className="mx-4 my-1 py-0.5">
      <EntryRow
        entry={item}
        leading={<CategoryIcon category={item.category} />}
        subtitle={
          next ? (
            <StatusLine
              tone={dueTone(next.date, today)}
              text={dueText(next.date, today)}
              details={[statusText || kind]}
            />
          ) : (
            <StatusLine text={statusText || t('bills:due.none')} details={[kind]} />
          )
        }
      />
    </Card>
  )
})
