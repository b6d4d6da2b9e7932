import { localTime, type CalendarDate } from '@dueday/dates'
import { nextDue } from '@dueday/domain'
import { memo, useMemo } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { dayText, isOverdue } from '@/entities/entry'
import { useNotifications } from '@/entities/notification'
import { useUser } from '@/entities/session'
import { now } from '@/shared/clock'
import { dates } from '@/shared/lib/dates'
import { Field } from '@/shared/ui/field'
import { Notice } from '@/shared/ui/notice'
import { Box } from '@/shared/ui/primitives'
import { SegmentedControl } from '@/shared/ui/segmented-control'
import { blankValues, formSchema, type FormControl } from '../model/form-schema'
import { nextReminderDay } from '../model/next-reminder'
import { planSave, type Original } from '../model/save-plan'

type Props = { control: FormControl; original?: Original; today: CalendarDate }

/** What saving would bring, worked out by the rules that will run afterwards. */
export const SchedulePreview = memo(function SchedulePreview({ control, original, today }: Props) {
  const { t } = useTranslation('bills')
  const { timeZone, reminderHour, defaultCurrency } = useUser()
  const notifications = useNotifications()
  const sentKeys = useMemo(
    () => new Set(notifications.flatMap(({ keys }) => keys)),
    [notifications],
  )
  const answer = useController({ control, name: 'earlierPaid' }).field
  const [cycle, customDays, startDate, trialEndDate, reminderLeadDays, autoPay] = useWatch({
    control,
    name: ['cycle', 'customDays', 'startDate', 'trialEndDate', 'reminderLeadDays', 'autoPay'],
  })
  // Dates do not depend on the name or the amount, so the preview need not wait for them.
  const { data: fields } = formSchema.safeParse({
    ...blankValues(today, defaultCurrency),
    name: '-',
    amount: '1',
    cycle,
    customDays,
    startDate,
    trialEndDate,
    reminderLeadDays,
    autoPay,
  })
  if (!fields) return null

  const { draft, earlier } = planSave(original, fields, answer.value, today)
  const next = nextDue(draft, today)
  const late = isOverdue(next ?? null, today)
  const reminder = nextReminderDay(draft, localTime(now(), timeZone), reminderHour, sentKeys)
  const question = earlier && t('form.earlierQuestion', { date: dayText(earlier.date, today) })

  return (
    <Box className="gap-4">
      {question ? (
        <Field label={question}>
          <SegmentedControl
            testID="earlier"
            label={question}
            options={[
              { value: 'paid', label: t('form.earlierPaid') },
              { value: 'due', label: t('form.earlierUnpaid') },
            ]}
            value={earlier.state}
            onChange={(state) => answer.onChange(state === 'paid')}
          />
        </Field>
      ) : null}
      <Notice
        testID="preview"
        tone={late ? 'warning' : 'primary'}
        icon="calendar"
        title={
          next
            ? t(late ? 'form.overdueSince' : 'form.nextDue', { date: dates.format(next.date) })
            : t('form.nothingDue')
        }
        message={
          reminder
            ? t('form.nextReminderOn', {
                date: dayText(reminder, today),
                time: dates.hour(reminderHour),
              })
            : t('form.noReminder')
        }
      />
    </Box>
  )
})
