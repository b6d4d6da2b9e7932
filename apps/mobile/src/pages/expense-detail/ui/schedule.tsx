import type { CalendarDate } from '@dueday/dates'
import type { DueDate } from '@dueday/domain'
import { useTranslation } from 'react-i18next'
import { dueText, dueTone, StatusLine } from '@/entities/entry'
import { Card } from '@/shared/ui/card'
import { Section } from '@/shared/ui/section'
import { Text } from '@/shared/ui/text'
import { DueDateRow } from './due-date-row'

type Props = { upcoming: DueDate[]; today: CalendarDate; onChoose: (date: CalendarDate) => void }

export function Schedule({ upcoming, today, onChoose }: Props) {
  const { t } = useTranslation('bills')
  if (upcoming.length === 0) return null
  return (
    <Section testID="schedule" title={t('detail.schedule')}>
      <Card rows>
        {upcoming.map((due) => (
          <DueDateRow
            key={due.date}
            due={due}
            subtitle={
              <StatusLine
                tone={dueTone(due.date, today)}
                text={dueText(due.date, today, { named: false })}
              />
            }
            onChoose={onChoose}
          />
        ))}
      </Card>
      <Text variant="muted">{t('detail.scheduleHint')}</Text>
    </Section>
  )
}
