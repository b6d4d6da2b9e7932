import type { Plan } from '@dueday/api'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { CreatePlanButton, priceText, usePlans } from '@/entities/provider'
import { Badge } from '@/shared/ui/badge'
import { EmptyState } from '@/shared/ui/empty-state'
import { IconCircle } from '@/shared/ui/icon'
import { PagedList } from '@/shared/ui/paged-list'
import { Row } from '@/shared/ui/row'
import { TabScreen } from '@/shared/ui/tab-screen'

export function PlansScreen() {
  const { t } = useTranslation(['billing', 'common'])
  return (
    <TabScreen testID="plans-screen" title={t('common:tabs.plans')} scroll={false}>
      <PagedList
        query={usePlans()}
        renderRow={(plan) => <PlanRow plan={plan} />}
        empty={
          <EmptyState
            icon="pricetags-outline"
            title={t('plans.emptyTitle')}
            message={t('plans.emptyMessage')}
          >
            <CreatePlanButton />
          </EmptyState>
        }
      />
    </TabScreen>
  )
}

function PlanRow({ plan }: { plan: Plan }) {
  const { t } = useTranslation('billing')
  return (
    <Row
      chevron={!plan.archived}
      testID="plan-row"
      leading={<IconCircle name={plan.archived ? 'archive' : 'pricetag'} />}
      title={plan.name}
      subtitle={`${priceText(plan)}\n${t('plans.subscribers', { count: plan.subscribers })}`}
      value={plan.archived && <Badge label={t('plans.archived')} />}
      onPress={() => router.push(`/plan/${plan.id}`)}
    />
  )
}
