import type { Subscription } from '@dueday/api'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { readOwnSubscription } from '@/entities/own-subscription'
import { Loading } from '@/shared/ui/spinner'
import { Text } from '@/shared/ui/text'
import { ChargeHistory } from '@/widgets/charge-history'

/** The store holds no charges, so they are asked for whenever the subscription changes. */
export function OwnCharges({ subscription }: { subscription: Subscription }) {
  const { t } = useTranslation('payer')
  const { data, isFetching } = useQuery({
    queryKey: ['own-charges', subscription],
    queryFn: () => readOwnSubscription(subscription.id),
    placeholderData: keepPreviousData,
  })
  if (data) return <ChargeHistory subscription={data} reader="payer" />
  return isFetching ? <Loading /> : <Text variant="muted">{t('detail.noHistory')}</Text>
}
