import type { ExpenseFields } from '@dueday/domain'
import { useTranslation } from 'react-i18next'
import { leadText } from '@/entities/entry'
import { useUser } from '@/entities/session'
import { dates } from '@/shared/lib/dates'
import { Card } from '@/shared/ui/card'
import { Box } from '@/shared/ui/primitives'
import { Section } from '@/shared/ui/section'
import { Text } from '@/shared/ui/text'

export function ExpenseFacts({ fields }: { fields: ExpenseFields }) {
  const { t } = useTranslation('bills')
  const time = dates.hour(useUser().reminderHour)
  const lead = leadText(fields.reminderLeadDays)
  return (
    <Section testID="facts" title={t('detail.about')}>
      <Card className="gap-3">
        <Fact label={t('detail.reminder')} text={t('detail.reminderAt', { lead, time })} />
        <Fact label={t('detail.category')} text={t(`category.${fields.category}`)} />
        <Fact label={t('detail.startDate')} text={dates.format(fields.startDate)} />
        {fields.note ? (
          <Box className="gap-0.5 border-t border-subtle pt-3">
            <Text className="text-muted">{t('detail.note')}</Text>
            <Text selectable>{fields.note}</Text>
          </Box>
        ) : null}
      </Card>
    </Section>
  )
}

function Fact({ label, text }: { label: string; text: string }) {
  return (
    <Box className="flex-row flex-wrap justify-between gap-x-4">
      <Text className="text-muted">{label}</Text>
      <Text className="shrink font-medium">{text}</Text>
    </Box>
  )
}
