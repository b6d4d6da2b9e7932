import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useOnline } from '@/shared/api'
import { Button } from '@/shared/ui/button'

export function CreatePlanButton() {
  const { t } = useTranslation('billing')
  return (
    <Button
      testID="create-plan"
      label={t('plans.create')}
      disabled={!useOnline()}
      onPress={() => router.push('/plan/new')}
    />
  )
}
