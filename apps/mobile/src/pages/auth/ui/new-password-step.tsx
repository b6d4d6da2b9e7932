import type { Session } from '@dueday/api'
import { useTranslation } from 'react-i18next'
import { startSession } from '@/entities/session'
import { PasswordForm } from '@/features/set-password'
import { useAction } from '@/shared/lib/use-action'
import { Button } from '@/shared/ui/button'
import { Text } from '@/shared/ui/text'
import { AuthFrame } from './auth-frame'

export function NewPasswordStep({ session }: { session: Session }) {
  const { t } = useTranslation('account')
  const skip = useAction(() => startSession(session))
  return (
    <AuthFrame testID="new-password-screen" title={t('newPassword.title')}>
      <Text className="mb-4 text-muted">
        {t(session.passwordRevoked ? 'newPassword.revoked' : 'newPassword.forgotten')}
      </Text>
      <PasswordForm
        token={session.token}
        onSaved={() => startSession({ ...session, user: { ...session.user, hasPassword: true } })}
      />
      <Button testID="skip-password" variant="ghost" label={t('notNow')} {...skip} />
    </AuthFrame>
  )
}
