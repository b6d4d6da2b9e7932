import { useTranslation } from 'react-i18next'
import { useBusiness } from '@/entities/provider'
import { QueryState } from '@/shared/ui/query-state'
import { StackScreen } from '@/shared/ui/stack-screen'
import { BusinessForm } from './business-form'

export function BusinessScreen() {
  const { t } = useTranslation('billing')
  return (
    <StackScreen testID="business-screen" title={t('business.title')} backTo="/settings">
      <QueryState query={useBusiness()}>{(saved) => <BusinessForm saved={saved} />}</QueryState>
    </StackScreen>
  )
}
