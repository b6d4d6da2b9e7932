import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { signOut, useUnsyncedCount, useUser } from '@/entities/session'
import { PasswordForm } from '@/features/set-password'
import { VerifyEmailSheet } from '@/features/verify-email'
import { syncNow } from '@/shared/store'
import { Card } from '@/shared/ui/card'
import { ConfirmSheet } from '@/shared/ui/confirm-sheet'
import { Notice } from '@/shared/ui/notice'
import { Section } from '@/shared/ui/section'
import { Sheet } from '@/shared/ui/sheet'
import { SettingRow } from './setting-row'

export function AccountSettings() {
  const { t } = useTranslation('account')
  const { emailVerified, hasPassword, deletionRequestedAt } = useUser()
  const unsynced = useUnsyncedCount()
  const [sheet, setSheet] = useState<'verify' | 'password' | 'sign-out'>()
  const close = () => setSheet(undefined)
  const passwordTitle = t(hasPassword ? 'settings.changePassword' : 'settings.setPassword')

  function handlePasswordSaved() {
    close()
    return syncNow()
  }

  return (
    <Section title={t('settings.account')}>
      <Card rows>
        {!emailVerified && !deletionRequestedAt && (
          <SettingRow
            testID="verify-email"
            icon="mail"
            title={t('verify.title')}
            onPress={() => setSheet('verify')}
          />
        )}
        {!deletionRequestedAt && (
          <SettingRow
            testID="change-password"
            icon="key"
            title={passwordTitle}
            onPress={() => setSheet('password')}
          />
        )}
        <SettingRow
          testID="sign-out"
          icon="log-out"
          title={t('signOut.action')}
          onPress={() => setSheet('sign-out')}
        />
      </Card>
      <VerifyEmailSheet open={sheet === 'verify'} onClose={close} />
      <Sheet open={sheet === 'password'} onClose={close} title={passwordTitle}>
        <PasswordForm asksForCurrent={hasPassword} onSaved={handlePasswordSaved} />
      </Sheet>
      <ConfirmSheet
        open={sheet === 'sign-out'}
        onClose={close}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        destructive={unsynced > 0}
        onConfirm={() => signOut()}
      >
        {unsynced > 0 && (
          <Notice
            testID="unsynced-warning"
            tone="warning"
            message={t('signOut.unsynced', { count: unsynced })}
          />
        )}
      </ConfirmSheet>
    </Section>
  )
}
