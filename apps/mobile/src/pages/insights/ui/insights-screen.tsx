import { useTranslation } from 'react-i18next'
import { StoreGate } from '@/entities/entry'
import { syncNow } from '@/shared/store'
import { TabScreen } from '@/shared/ui/tab-screen'
import { Overview } from './overview'

export function InsightsScreen() {
  const { t } = useTranslation('insights')
  return (
    <TabScreen testID="insights-screen" title={t('title')} onRefresh={syncNow}>
      <StoreGate>
        <Overview />
      </StoreGate>
    </TabScreen>
  )
}
