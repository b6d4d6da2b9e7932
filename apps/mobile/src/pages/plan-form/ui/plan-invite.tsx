import type { Plan } from '@dueday/api'
import { useTranslation } from 'react-i18next'
import { changePlan, priceText } from '@/entities/provider'
import { shareLink } from '@/shared/lib/share-link'
import { Card } from '@/shared/ui/card'
import { OnlineButton } from '@/shared/ui/online-button'
import { Text } from '@/shared/ui/text'

export function PlanInvite({ plan }: { plan: Plan }) {
  const { t } = useTranslation('billing')
  const message = t('plan.shareMessage', { name: plan.name })
  return (
    <Card>
      <Text variant="heading">{priceText(plan)}</Text>
      <Text variant="muted">{t('plans.subscribers', { count: plan.subscribers })}</Text>
      {plan.archived ? (
        <>
          <Text testID="plan-archived" className="my-3">
            {t('plan.archivedNotice')}
          </Text>
          <OnlineButton
            testID="restore-plan"
            variant="secondary"
            label={t('plan.restore')}
            action={() => changePlan(plan.id, { archived: false })}
          />
        </>
      ) : (
        <OnlineButton
          testID="share-plan"
          className="mt-3"
          icon="share-outline"
          label={t('plan.share')}
          action={() => shareLink({ url: plan.inviteUrl, message })}
        />
      )}
    </Card>
  )
}
