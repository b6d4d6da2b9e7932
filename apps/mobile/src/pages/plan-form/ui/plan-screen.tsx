import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { changePlan, usePlan } from '@/entities/provider'
import { goBack } from '@/shared/lib/go-back'
import { QueryState } from '@/shared/ui/query-state'
import { StackScreen } from '@/shared/ui/stack-screen'
import { planValues } from '../model/plan-values'
import { ArchiveButton } from './archive-button'
import { PlanForm } from './plan-form'
import { PlanInvite } from './plan-invite'

export function PlanScreen() {
  const { t } = useTranslation('billing')
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = usePlan(id)
  return (
    <StackScreen testID="plan-screen" title={query.data?.name ?? t('plan.title')} backTo="/plans">
      <QueryState query={query}>
        {(plan) => (
          <>
            <PlanInvite plan={plan} />
            <PlanForm
              values={planValues(plan)}
              locked={plan.subscribers > 0}
              save={(fields) => changePlan(id, fields)}
              onSaved={() => goBack('/plans')}
            />
            <ArchiveButton plan={plan} />
          </>
        )}
      </QueryState>
    </StackScreen>
  )
}
