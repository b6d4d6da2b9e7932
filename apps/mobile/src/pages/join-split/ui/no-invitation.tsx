import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useUser } from '@/entities/session'
import { VerifyEmailSheet } from '@/features/verify-email'
import { Button } from '@/shared/ui/button'
import { EmptyState } from '@/shared/ui/empty-state'

export function NoInvitation({ hasLink }: { hasLink: boolean }) {
  const { t } = useTranslation('splits')
  const { email, emailVerified } = useUser()
  const [verifying, setVerifying] = useState(false)

  if (hasLink || emailVerified) {
    return (
      <EmptyState
        testID="invitation-gone"
        icon="mail-open-outline"
        title={t('join.goneTitle')}
        message={t('join.goneMessage')}
      >
        <Button label={t('detail.toSplits')} onPress={() => router.replace('/splits')} />
      </EmptyState>
    )
  }
  return (
    <EmptyState
      icon="mail-outline"
      title={t('join.verifyTitle')}
      message={t('join.verifyMessage', { email })}
    >
      <Button testID="verify" label={t('list.verifyAction')} onPress={() => setVerifying(true)} />
      <VerifyEmailSheet open={verifying} onClose={() => setVerifying(false)} />
    </EmptyState>
  )
}
