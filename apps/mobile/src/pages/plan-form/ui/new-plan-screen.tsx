import { randomUUID } from 'expo-crypto'
import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { createPlan, useBusiness } from '@/entities/provider'
import { Button } from '@/shared/ui/button'
import { EmptyState } from '@/shared/ui/empty-state'
import { QueryState } from '@/shared/ui/query-state'
import { StackScreen } from '@/shared/ui/stack-screen'
import { blankPlan } from '../model/plan-values'
import { PlanForm } from './plan-form'

export function NewPlanScreen() {
  const { t } = useTranslation('billing')
  // Saving again after a lost answer then makes no second plan.
  const [id] = useState(() => randomUUID())
  return (
    <StackScreen testID="new-plan-screen" title={t('plan.newTitle')} backTo="/plans">
      <QueryState query={useBusiness()}>
        {(business) =>
          business ? (
            <PlanForm
              values={blankPlan(business.payoutCurrency)}
              save={(fields) => createPlan({ ...fields, id })}
              onSaved={() => router.replace(`/plan/${id}`)}
            />
          ) : (
            <EmptyState
              icon="storefront-outline"
              title={t('business.title')}
              message={t('business.intro')}
            >
              <Button label={t('business.setUp')} onPress={() => router.push('/business')} />
            </EmptyState>
          )
        }
      </QueryState>
    </StackScreen>
  )
}
