import type { CalendarDate } from '@dueday/dates'
import type { DueDate, Expense } from '@dueday/domain'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { dayText, StatusLine } from '@/entities/entry'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { Section } from '@/shared/ui/section'
import { Text } from '@/shared/ui/text'
import { settledDates } from '../model/history'
import { DueDateRow } from './due-date-row'

const FIRST_ROWS = 4
const MORE_ROWS = 12

type Props = { expense: Expense; today: CalendarDate; onChoose: (date: CalendarDate) => void }

export function PaymentHistory({ expense, today, onChoose }: Props) {
  const { t } = useTranslation('bills')
  const [count, setCount] = useState(FIRST_ROWS)
  const settled = useMemo(() => settledDates(expense, today, count + 1), [expense, today, count])

  function status({ date, state, settledBy }: DueDate) {
    if (state === 'skipped' || !settledBy) return <StatusLine text={t('detail.settled.skipped')} />
    const markedOn = dayText(expense.marks[date]?.on ?? date, today)
    return <StatusLine tone="success" text={t(`detail.settled.${settledBy}`, { date: markedOn })} />
  }

  return (
    <Section testID="history" title={t('detail.history')}>
      <Card rows>
        {settled.length === 0 && <Text className="py-3 text-muted">{t('detail.noHistory')}</Text>}
        {settled.slice(0, count).map((due) => (
          <DueDateRow key={due.date} due={due} subtitle={status(due)} onChoose={onChoose} />
        ))}
        {settled.length > count && (
          <Button
            small
            testID="show-earlier"
            variant="ghost"
            label={t('detail.earlier')}
            onPress={() => setCount(count + MORE_ROWS)}
          />
        )}
      </Card>
    </Section>
  )
}
