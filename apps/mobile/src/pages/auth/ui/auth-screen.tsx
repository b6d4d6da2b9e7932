import type { Session } from '@dueday/api'
import { Redirect, router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { startSession, useSession } from '@/entities/session'
import { CodeForm } from '@/features/verify-email'
import { Button } from '@/shared/ui/button'
import { Notice } from '@/shared/ui/notice'
import { Box } from '@/shared/ui/primitives'
import { Text } from '@/shared/ui/text'
import { deviceProfile } from '../model/device-profile'
import { isInvitation, returnRoute } from '../model/return-route'
import type { CodeRequest, Purpose } from '../model/use-credentials-form'
import { AuthFrame } from './auth-frame'
import { CredentialsForm } from './credentials-form'
import { NewPasswordStep } from './new-password-step'
import { OpenInApp } from './open-in-app'

export const SignInScreen = () => <AuthScreen purpose="signIn" />
export const SignUpScreen = () => <AuthScreen purpose="signUp" />

/** Three steps: the address and password, then maybe a code, then maybe a new password. */
function AuthScreen({ purpose }: { purpose: Purpose }) {
  const { t } = useTranslation('account')
  const params = useLocalSearchParams<{ next?: string; email?: string }>()
  const { status, endedBy } = useSession()
  const [code, setCode] = useState<CodeRequest>()
  const [email, setEmail] = useState(String(params.email ?? ''))
  const [heldSession, setHeldSession] = useState<Session>()
  const route = returnRoute(params.next)

  async function handleCodeAccepted(session: Session) {
    if (session.passwordRevoked || code?.forgotPassword) setHeldSession(session)
    else await startSession(session)
  }

  function handleCodeSent(request: CodeRequest) {
    setEmail(request.email)
    setCode(request)
  }

  function handleSwitch(typedEmail: string) {
    const pathname = purpose === 'signIn' ? '/sign-up' : '/sign-in'
    router.replace({ pathname, params: { ...params, email: typedEmail || undefined } })
  }

  if (status === 'loading') return null
  if (status === 'signed-in') return <Redirect href={route} />
  if (heldSession) return <NewPasswordStep session={heldSession} />
  if (code) {
    return (
      <AuthFrame testID="code-screen" title={t('code.title')}>
        <CodeForm {...code} profile={deviceProfile()} onAccepted={handleCodeAccepted} />
        <Button
          testID="other-address"
          variant="ghost"
          label={t('code.otherAddress')}
          onPress={() => setCode(undefined)}
        />
      </AuthFrame>
    )
  }
  return (
    <AuthFrame
      testID={purpose === 'signIn' ? 'sign-in-screen' : 'sign-up-screen'}
      title={t(`${purpose}.title`)}
    >
      <Text className="mb-4 text-muted">
        {t(isInvitation(route) ? 'forInvitation' : `${purpose}.lead`)}
      </Text>
      {endedBy && endedBy !== 'user' && (
        <Box className="mb-2">
          <Notice testID="session-ended" message={t(`ended.${endedBy}`)} />
        </Box>
      )}
      <CredentialsForm
        purpose={purpose}
        email={email}
        onCodeSent={handleCodeSent}
        onSwitch={handleSwitch}
      />
      {route !== '/' && <OpenInApp route={route} />}
    </AuthFrame>
  )
}
