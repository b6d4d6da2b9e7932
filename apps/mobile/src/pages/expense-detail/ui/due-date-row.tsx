import type { CalendarDate } from '@dueday/dates'
import type { DueDate } from '@dueday/domain'
import type { ReactNode } from 'react'
import { cn } from '@/shared/lib/cn'
import { dates } from '@/shared/lib/dates'
import { money } from '@/shared/lib/money'
import { Row } from '@/shared/ui/row'
import { Text } from '@/shared/ui/text'

type Props = { due: DueDate; subtitle: ReactNode; onChoose: (date: CalendarDate) => void }

export function DueDateRow({ due, subtitle, onChoose }: Props) {
  return (
    <Row
      chevron
      testID={`due-${due.date}`}
      title={dates.format(due.date)}
      subtitle={subtitle}
      value={
        <Text variant="strong" className={cn(due.state === 'skipped' && 'text-muted line-through')}>
          {money.format(due.amountMinor, due.currency)}
        </Text>
      }
      onPress={() => onChoose(due.date)}
    />
  )
}
