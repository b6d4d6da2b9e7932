import type { PlanOffer } from '@dueday/api'
import { useTranslation } from 'react-i18next'
import { MoneyFigure } from '@/shared/ui/money-figure'
import { Box } from '@/shared/ui/primitives'
import { Text } from '@/shared/ui/text'

type Props = {
  name: string
  terms: Pick<PlanOffer, 'businessName' | 'amountMinor' | 'currency' | 'interval'>
}

export function PlanHeader({ name, terms }: Props) {
  const { t } = useTranslation('payer')
  return (
    <Box>
      <Text className="text-muted">{terms.businessName}</Text>
      <Text variant="heading" className="text-2xl">
        {name}
      </Text>
      <Box className="mt-3 flex-row flex-wrap items-baseline gap-x-2">
        <MoneyFigure amountMinor={terms.amountMinor} currency={terms.currency} />
        <Text className="text-muted">{t(`per.${terms.interval}`)}</Text>
      </Box>
    </Box>
  )
}
