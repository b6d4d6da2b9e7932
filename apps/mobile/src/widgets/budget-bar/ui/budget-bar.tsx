import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useBudget } from '@/entities/budget'
import { Card } from '@/shared/ui/card'
import { IconCircle } from '@/shared/ui/icon'
import { Pressable } from '@/shared/ui/pressable'
import { Row } from '@/shared/ui/row'
import { BudgetStanding } from './budget-standing'

const openEditor = () => router.push('/budget')

export function BudgetBar() {
  const { t } = useTranslation('budget')
  const budget = useBudget()
  return (
    <Card rows>
      {budget ? (
        <Pressable testID="budget-bar" className="gap-2 py-2.5" onPress={openEditor}>
          <BudgetStanding budget={budget} />
        </Pressable>
      ) : (
        <Row
          chevron
          testID="set-budget"
          leading={<IconCircle name="wallet" />}
          title={t('bar.unset')}
          subtitle={t('bar.unsetHint')}
          onPress={openEditor}
        />
      )}
    </Card>
  )
}
