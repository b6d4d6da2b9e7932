import { FIRST_DATE, laterDate, type CalendarDate } from '@dueday/dates'
import { listedThrough, periodsIn, type SplitView } from '@dueday/domain'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/shared/ui/button'
import { Section } from '@/shared/ui/section'
import { Text } from '@/shared/ui/text'
import { PeriodCard } from './period-card'

const PAGE = 6
const UNFOLDED = 2

export function DueDates({ split, today }: { split: SplitView; today: CalendarDate }) {
  const { t } = useTranslation('splits')
  const [count, setCount] = useState(PAGE)
  const periods = useMemo(() => {
    const through = Object.keys(split.transfers).reduce(laterDate, listedThrough(split, today))
    return periodsIn(split, { from: FIRST_DATE, through }, today).reverse()
  }, [split, today])

  return (
    <Section title={t('detail.dates')}>
      {periods.length === 0 && <Text className="text-muted">{t('detail.noDates')}</Text>}
      {periods.slice(0, count).map((period, index) => (
        <PeriodCard key={period.date} {...{ split, period, today }} startsOpen={index < UNFOLDED} />
      ))}
      {periods.length > count && (
        <Button
          testID="earlier-dates"
          variant="ghost"
          label={t('detail.earlier')}
          onPress={() => setCount(count + 2 * PAGE)}
        />
      )}
    </Section>
  )
}
