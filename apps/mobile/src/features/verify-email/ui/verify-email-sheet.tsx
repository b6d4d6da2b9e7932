import type { Session } from '@dueday/api'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { startSession, useUser } from '@/entities/session'
import { showToast } from '@/shared/lib/toasts'
import { useAction } from '@/shared/lib/use-action'
import { Button } from '@/shared/ui/button'
import { Sheet } from '@/shared/ui/sheet'
import { Text } from '@/shared/ui/text'
import { requestCode, type SentCode } from '../api/codes'
import { CodeForm } from './code-form'

type Props = { open: boolean; onClose: () => void; onVerified?: () => void }

export function VerifyEmailSheet(props: Props) {
  const { t } = useTranslation('account')
  return (
    <Sheet testID="verify-sheet" title={t('verify.title')} {...props}>
      <Steps {...props} />
    </Sheet>
  )
}

function Steps({ onClose, onVerified }: Props) {
  const { t } = useTranslation('account')
  const { email } = useUser()
  const [sent, setSent] = useState<SentCode>()
  const send = useAction(async () => setSent(await requestCode(email)))

  async function handleAccepted(session: Session) {
    await startSession(session)
    onClose()
    showToast(t('verify.done'))
    onVerified?.()
  }

  if (sent) return <CodeForm {...sent} onAccepted={handleAccepted} />
  return (
    <>
      <Text className="text-muted">{t('verify.why', { email })}</Text>
      <Button testID="send-code" label={t('verify.send')} {...send} />
    </>
  )
}
