import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useUser } from '@/entities/session'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { Box } from '@/shared/ui/primitives'
import { Text } from '@/shared/ui/text'
import { useDismissal } from '../model/use-dismissal'
import { VerifyEmailSheet } from './verify-email-sheet'

/** A card for the end of Home, until the address is verified or the offer declined. */
export function VerifyEmailOffer() {
  const { t } = useTranslation('account')
  const { id, email, emailVerified, deletionRequestedAt } = useUser()
  const { isDismissed, dismiss } = useDismissal(id)
  const [open, setOpen] = useState(false)
  if (emailVerified || deletionRequestedAt || isDismissed) return null

  return (
    <Card testID="verify-offer" className="gap-1">
      <Text variant="strong">{t('verify.title')}</Text>
      <Text variant="muted">{t('verify.why', { email })}</Text>
      <Box className="mt-2 flex-row flex-wrap gap-2">
        <Button
          small
          testID="verify"
          variant="secondary"
          label={t('verify.start')}
          onPress={() => setOpen(true)}
        />
        <Button small testID="verify-later" variant="ghost" label={t('notNow')} onPress={dismiss} />
      </Box>
      <VerifyEmailSheet open={open} onClose={() => setOpen(false)} />
    </Card>
  )
}
