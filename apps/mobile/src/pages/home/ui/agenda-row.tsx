import { daysBetween, type CalendarDate } from '@dueday/dates'
import type { Category, Commitment, Entry } from '@dueday/domain'
import { t } from 'i18next'
import { memo } from 'react'
import { CategoryIcon } from '@/entities/category'
import {
  cycleText,
  dayText,
  dueText,
  dueTone,
  EntryRow,
  isOverdue,
  StatusLine,
} from '@/entities/entry'
import { PaidTick } from '@/features/pay-bill'
import { Icon } from '@/shared/ui/icon'
import { Box } from '@/shared/ui/primitives'

type Props = { entry: Entry; today: CalendarDate; ticked: boolean; onTick: (entry: Entry) => void }

// On the smallest phones the name needs the icon's room.
const leading = (category: Category) => (
  <Box className="hidden min-[360px]:flex">
    <CategoryIcon category={category} />
  </Box>
)

export const AgendaRow = memo(function AgendaRow({ entry, today, ticked, onTick }: Props) {
  const paid = (entry.state === 'paid') !== ticked
  const waitsForBank = entry.automatic && entry.state === 'due' && !isOverdue(entry, today)
  const hasTick = entry.source !== 'subscription' && !waitsForBank
  const details = [
    entry.source === 'share' && t('bills:entry.share'),
    entry.automatic && !hasTick && t('bills:entry.automatic'),
  ]

  return (
    <EntryRow
      entry={entry}
      leading={leading(entry.category)}
      subtitle={
        paid ? (
          <StatusLine
            tone="success"
            text={t('bills:entry.paidFor', { date: dayText(entry.date, today) })}
          />
        ) : (
          <StatusLine
            tone={dueTone(entry.date, today)}
            text={dueText(entry.date, today)}
            details={details}
          />
        )
      }
      action={
        hasTick ? (
          <PaidTick entry={entry} paid={paid} disabled={ticked} onPress={() => onTick(entry)} />
        ) : (
          <Box className="-mr-1.5 w-11 items-center">
            <Icon name="sync" size={20} color="muted" />
          </Box>
        )
      }
    />
  )
})

export const TrialRow = memo(function TrialRow({
  trial,
  today,
}: {
  trial: Commitment
  today: CalendarDate
}) {
  const count = daysBetween(today, trial.trialEndDate ?? today)
  return (
    <EntryRow
      entry={trial}
      leading={leading(trial.category)}
      subtitle={
        <StatusLine
          tone="warning"
          text={t('bills:entry.trialEnds', { count })}
          details={[cycleText(trial)]}
        />
      }
    />
  )
})
