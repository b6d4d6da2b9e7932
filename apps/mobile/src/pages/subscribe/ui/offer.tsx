import type { PlanOffer } from '@dueday/api'
import { useTranslation } from 'react-i18next'
import { PlanHeader } from '@/entities/own-subscription'
import { dates } from '@/shared/lib/dates'
import { money } from '@/shared/lib/money'
import { Card } from '@/shared/ui/card'
import { Notice } from '@/shared/ui/notice'
import { Text } from '@/shared/ui/text'

export function Offer({ offer }: { offer: PlanOffer }) {
  return (
    <>
      <PlanHeader name={offer.name} terms={offer} />
      {offer.description ? <Text>{offer.description}</Text> : null}
      <Terms offer={offer} />
    </>
  )
}

function Terms({ offer }: { offer: PlanOffer }) {
  const { t } = useTranslation('payer')
  if (offer.subscriptionId) return <Notice message={t('offer.subscribed')} />
  if (offer.archived) {
    return <Notice tone="warning" message={t('offer.archived', { business: offer.businessName })} />
  }

  function firstCharge({ firstChargeAt, trialDays: count, amountMinor, currency }: PlanOffer) {
    if (!firstChargeAt)
      return t('offer.chargedNow', { amount: money.format(amountMinor, currency) })
    const date = dates.instant(firstChargeAt, 'medium')
    return count > 0 ? t('offer.trial', { count, date }) : t('offer.carriedOver', { date })
  }

  return (
    <>
      <Card className="gap-1">
        <Text variant="strong">{firstCharge(offer)}</Text>
        <Text variant="muted">{t('offer.renews')}</Text>
      </Card>
      {offer.testMode && <Notice icon="flask-outline" message={t('offer.testMode')} />}
    </>
  )
}
