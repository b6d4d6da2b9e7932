import { useTranslation } from 'react-i18next'
import { BigAmounts, type Overview } from '@/entities/split'
import { Box } from '@/shared/ui/primitives'
import { Text } from '@/shared/ui/text'

export function Totals({ overview: { owedToUser, owedByUser } }: { overview: Overview }) {
  const { t } = useTranslation('splits')
  if (owedToUser.length + owedByUser.length === 0) {
    return (
      <Text testID="all-settled" variant="title">
        {t('summary.even')}
      </Text>
    )
  }
  return (
    <Box className="flex-row flex-wrap gap-x-8 gap-y-3">
      <BigAmounts testID="owed-to-you" label={t('summary.owedToYou')} amounts={owedToUser} />
      <BigAmounts testID="you-owe" label={t('summary.youOwe')} amounts={owedByUser} />
    </Box>
  )
}
