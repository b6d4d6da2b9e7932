import type { CalendarDate } from '@dueday/dates'
import type { Entry, PersonalData } from '@dueday/domain'
import { router } from 'expo-router'
import { memo, useCallback, useMemo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { setDueState, useTicks } from '@/features/pay-bill'
import { BelowFold } from '@/shared/ui/below-fold'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { Section } from '@/shared/ui/section'
import { Text } from '@/shared/ui/text'
import { agendaOf, paidToday, SECTION_ROWS } from '../model/agenda'
import { AgendaRow, TrialRow } from './agenda-row'

const keyOf = ({ refId, date }: Entry) => `${refId} ${date}`

type Props = { data: PersonalData; today: CalendarDate }

export function AgendaSections({ data, today }: Props) {
  return <Agenda today={today} {...useTicks(data)} />
}

type AgendaProps = ReturnType<typeof useTicks<PersonalData>> & { today: CalendarDate }

// While a tick holds the rows still, the payment that it made draws none of this again.
const Agenda = memo(function Agenda({ shown, isTicked, tick, today }: AgendaProps) {
  const { t } = useTranslation('bills')
  const { overdue, trials, next } = useMemo(() => agendaOf(shown, today), [shown, today])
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
        <PaidToday data={shown} today={today} row={row} />
        <Rows testID="trials" title={t('home.trials')} count={trials.length} status="trial">
          {trials.slice(0, SECTION_ROWS).map((trial) => (
            <TrialRow key={trial.refId} trial={trial} today={today} />
          ))}
        </Rows>
      </BelowFold>
    </>
  )
})

function PaidToday({ data, today, row }: Props & { row: (entry: Entry) => ReactNode }) {
  const { t } = useTranslation('bills')
  const entries = useMemo(() => paidToday(data, today), [data, today])
  return (
    <Rows testID="paid-today" title={t('home.paidToday')} count={entries.length} status="all">
      {entries.map(row)}
    </Rows>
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

const SeeAll = memo(function SeeAll({ label, status }: { label: string; status: string }) {
  const handlePress = () => router.navigate({ pathname: '/expenses', params: { status } })
  return <Button small variant="ghost" label={label} onPress={handlePress} />
})
