import { listedThrough, owedToUser, periodOn, type SplitView } from '@dueday/domain'
import { router } from 'expo-router'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { amountsText, useSplitOfExpense, useSplitToday } from '@/entities/split'
import { ShareRows } from '@/features/settle-share'
import { dates } from '@/shared/lib/dates'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { IconCircle } from '@/shared/ui/icon'
import { Row } from '@/shared/ui/row'
import { Section } from '@/shared/ui/section'
import { Text } from '@/shared/ui/text'

const PEOPLE_SHOWN = 5

export function SplitStatus({ expenseId }: { expenseId: string }) {
  const { t } = useTranslation('splits')
  const split = useSplitOfExpense(expenseId)
  const details = split && (
    <Button
      small
      testID="open-split"
      variant="ghost"
      label={t('status.open')}
      onPress={() => router.push(`/split/${split.id}`)}
    />
  )

  return (
    <Section testID="split-status" title={t('status.title')} action={details}>
      <Card rows>
        {split && <Shares split={split} />}
        {split?.status !== 'running' && (
          <Row
            chevron
            testID="start-split"
            leading={<IconCircle name="people" />}
            title={t(split ? 'status.restart' : 'status.start')}
            subtitle={t(split ? 'status.ended' : 'status.startHint')}
            onPress={() => router.push(`/expense/${expenseId}/split`)}
          />
        )}
      </Card>
    </Section>
  )
}

function Shares({ split }: { split: SplitView }) {
  const { t } = useTranslation('splits')
  const today = useSplitToday(split)
  const owed = useMemo(() => owedToUser(split, split.ownerId, today), [split, today])
  const period = periodOn(split, listedThrough(split, today), today)
  const hidden = (period?.lines.length ?? 0) - PEOPLE_SHOWN

  return (
    <>
      {(owed.length > 0 || (!period && split.status === 'running')) && (
        <Row
          testID="split-owed"
          leading={<IconCircle name="wallet" />}
          title={t(owed.length > 0 ? 'summary.owedToYou' : 'summary.even')}
          value={amountsText(owed)}
          onPress={() => router.push(`/split/${split.id}`)}
        />
      )}
      {period && (
        <>
          <Text variant="muted" className="pt-2.5">
            {t('status.forDate', { date: dates.format(period.date) })}
          </Text>
          <ShareRows split={split} period={period} limit={PEOPLE_SHOWN} />
        </>
      )}
      {hidden > 0 && (
        <Text variant="muted" className="pb-2.5">
          {t('status.more', { count: hidden })}
        </Text>
      )}
    </>
  )
}
