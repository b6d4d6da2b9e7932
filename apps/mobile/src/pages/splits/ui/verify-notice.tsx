import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useUser } from '@/entities/session'
import { VerifyEmailSheet } from '@/features/verify-email'
import { syncNow } from '@/shared/store'
import { Button } from '@/shared/ui/button'
import { Notice } from '@/shared/ui/notice'

/** Shown to everyone unverified, since saying that an invitation waits would already tell of it. */
export function VerifyNotice() {
  const { t } = useTranslation('splits')
  const { emailVerified } = useUser()
  const [open, setOpen] = useState(false)
  return (
    <>
      {!emailVerified && (
        <Notice icon="mail" message={t('list.verify')}>
          <Button
            small
            testID="verify"
            label={t('list.verifyAction')}
            onPress={() => setOpen(true)}
          />
        </Notice>
      )}
      <VerifyEmailSheet open={open} onClose={() => setOpen(false)} onVerified={syncNow} />
    </>
  )
}
