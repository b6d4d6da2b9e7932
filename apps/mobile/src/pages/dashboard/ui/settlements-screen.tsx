import { useTranslation } from 'react-i18next'
import { useSettlements } from '@/entities/provider'
import { EmptyState } from '@/shared/ui/empty-state'
import { PagedList } from '@/shared/ui/paged-list'
import { StackScreen } from '@/shared/ui/stack-screen'
import { SettlementRow } from './settlement-row'

export function SettlementsScreen() {
  const { t } = useTranslation('billing')
  return (
    <StackScreen testID="settlements-screen" title={t('settlements.title')} scroll={false}>
      <PagedList
        query={useSettlements()}
        renderRow={(settlement) => <SettlementRow {...settlement} />}
        empty={
          <EmptyState
            icon="cash-outline"
            title={t('settlements.emptyTitle')}
            message={t('settlements.emptyMessage')}
          />
        }
      />
    </StackScreen>
  )
}
