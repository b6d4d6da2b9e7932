import type { CalendarDate } from '@dueday/dates'
import type { Entry } from '@dueday/domain'
import { router } from 'expo-router'
import { useCallback, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { setDueState, useTicks } from '@/features/pay-bill'
import { BelowFold } from '@/shared/ui/below-fold'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { Section } from '@/shared/ui/section'
import { Text } from '@/shared/ui/text'
import { SECTION_ROWS, type Agenda } from '../model/agenda'
import { AgendaRow, TrialRow } from './agenda-row'

const keyOf = ({ refId, date }: Entry) => `${refId} ${date}`

export function AgendaSections({ agenda, today }: { agenda: Agenda; today: CalendarDate }) {
  const { t } = useTranslation('bills')
  const { shown, isTicked, tick } = useTicks(agenda)
  const { overdue, trials, next, paidToday } = shown
  const handleTick = useCallback(
    (entry: Entry) =>
      tick(keyOf(entry), () => setDueState(entry, entry.state === 'paid' ? 'due' : 'paid')),
    [tick],
  )
  const row = (entry: Entry) => (
    <AgendaRow
      key={keyOf(entry)}
      entry={entry}
      today={today}
      ticked={isTicked(keyOf(entry))}
      onTick={handleTick}
    />
  )

  return (
    <>
      <Rows testID="overdue" title={t('home.overdue')} count={overdue.length} status="overdue">
        {overdue.slice(0, SECTION_ROWS).map(row)}
      </Rows>
      <Section
        testID="up-next"
        title={t('home.next')}
        action={<SeeAll label={t('home.seeAll')} status="all" />}
      >
        <Card rows>
          {next.length > 0 ? (
            next.map(row)
          ) : (
            <Text className="py-3 text-muted">{t('home.nothingNext')}</Text>
          )}
        </Card>
      </Section>
      <BelowFold>
        <Rows testID="paid-today" title={t('home.paidToday')} count={paidToday.length} status="all">
          {paidToday.map(row)}
        </Rows>
        <Rows testID="trials" title={t('home.trials')} count={trials.length} status="trial">
          {trials.slice(0, SECTION_ROWS).map((trial) => (
            <TrialRow key={trial.refId} trial={trial} today={today} />
          ))}
        </Rows>
      </BelowFold>
    </>
  )
}

type RowsProps = {
  title: string
  count: number
  status: string
  children: ReactNode
  testID: string
}

function Rows({ count, status, children, ...section }: RowsProps) {
  const { t } = useTranslation('bills')
  if (count === 0) return null
  const more = count > SECTION_ROWS && (
    <SeeAll label={t('home.seeAllCount', { count })} status={status} />
  )
  return (
    <Section {...section} action={more}>
      <Card rows>{children}</Card>
    </Section>
  )
}

function SeeAll({ label, status }: { label: string; status: string }) {
  const handlePress = () => router.navigate({ pathname: '/expenses', params: { status } })
  return <Button small variant="ghost" label={label} onPress={handlePress} />
}
