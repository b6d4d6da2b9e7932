import type { Dashboard } from '@dueday/api'
import { useTranslation } from 'react-i18next'
import { CreatePlanButton, useDashboard } from '@/entities/provider'
import { Badge } from '@/shared/ui/badge'
import { EmptyState } from '@/shared/ui/empty-state'
import { QueryState } from '@/shared/ui/query-state'
import { TabScreen } from '@/shared/ui/tab-screen'
import { InboxButton } from '@/widgets/inbox-button'
import { Figures, OtherCurrency } from './figures'
import { LatestSettlements } from './latest-settlements'
import { Retries } from './retries'
import { Revenue } from './revenue'

export function DashboardScreen() {
  const { t } = useTranslation(['billing', 'common'])
  const query = useDashboard()
  return (
    <TabScreen
      testID="dashboard-screen"
      title={t('common:tabs.dashboard')}
      actions={<InboxButton />}
      onRefresh={() => query.refetch({ throwOnError: true })}
    >
      {query.data?.testMode && (
        <Badge
          testID="test-mode"
          tone="warning"
          icon="flask"
          className="-my-2"
          label={t('dashboard.testMode')}
        />
      )}
      <QueryState query={query}>{(dashboard) => <Books dashboard={dashboard} />}</QueryState>
    </TabScreen>
  )
}

function Books({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation('billing')
  if (dashboard.planCount === 0) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        title={t('dashboard.emptyTitle')}
        message={t('dashboard.emptyMessage')}
      >
        <CreatePlanButton />
      </EmptyState>
    )
  }
  return (
    <>
      <Figures dashboard={dashboard} />
      <Retries dashboard={dashboard} />
      <Revenue title={t('dashboard.revenue')} figures={dashboard} />
      <LatestSettlements settlements={dashboard.settlements} />
      {dashboard.otherCurrencies.map((figures) => (
        <OtherCurrency key={figures.currency} figures={figures} />
      ))}
    </>
  )
}
