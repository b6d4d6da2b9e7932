import { isLive } from '@dueday/domain'
import { useTranslation } from 'react-i18next'
import { compareText, StoreGate } from '@/entities/entry'
import { CancelButton } from '@/features/cancel-subscription'
import { syncNow, useRecords } from '@/shared/store'
import { Card } from '@/shared/ui/card'
import { EmptyState } from '@/shared/ui/empty-state'
import { Box } from '@/shared/ui/primitives'
import { Section } from '@/shared/ui/section'
import { StackScreen } from '@/shared/ui/stack-screen'
import { PastDueCards } from '@/widgets/past-due'
import { SubscriptionRow } from './subscription-row'

export function SubscriptionsScreen() {
  const { t } = useTranslation('payer')
  const all = [...useRecords('subscription')].sort((a, b) => compareText(a.planName, b.planName))
  const groups = [
    { title: t('list.live'), members: all.filter(({ state }) => isLive(state)) },
    { title: t('list.ended'), members: all.filter(({ state }) => !isLive(state)) },
  ].filter(({ members }) => members.length > 0)

  return (
    <StackScreen testID="subscriptions-screen" title={t('list.title')} onRefresh={syncNow}>
      <StoreGate>
        <PastDueCards />
        {groups.map(({ title, members }) => (
          <Section key={title} title={title}>
            {members.map((one) => (
              <Card rows key={one.id}>
                <SubscriptionRow subscription={one} />
                {isLive(one.state) && (
                  <Box className="border-t border-subtle pt-1.5">
                    <CancelButton inList subscription={one} />
                  </Box>
                )}
              </Card>
            ))}
          </Section>
        ))}
        {all.length === 0 && (
          <EmptyState
            testID="subscriptions-empty"
            icon="card-outline"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
          />
        )}
      </StoreGate>
    </StackScreen>
  )
}
