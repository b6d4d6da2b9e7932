import { codeSchema, type NewProfile, type Session } from '@dueday/api'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { submitForm } from '@/shared/lib/forms'
import { showToast } from '@/shared/lib/toasts'
import { useAction } from '@/shared/lib/use-action'
import { Button } from '@/shared/ui/button'
import { FormSubmit } from '@/shared/ui/form-submit'
import { FormTextField } from '@/shared/ui/form-text-field'
import { Box } from '@/shared/ui/primitives'
import { Text } from '@/shared/ui/text'
import { redeemCode, requestCode, type SentCode } from '../api/codes'

const schema = z.object({ code: codeSchema })

type Props = SentCode & {
  /** Used if the code makes a new account. */
  profile?: NewProfile
  onAccepted: (session: Session) => unknown
}

export function CodeForm({ email, mailed, profile, onAccepted }: Props) {
  const { t } = useTranslation('account')
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { code: '' } })
  const handleSubmit = submitForm(form, async ({ code }) =>
    onAccepted(await redeemCode({ ...profile, email, code })),
  )
  const resend = useAction(async () => {
    await requestCode(email)
    form.reset()
    showToast(t('code.resent'))
  })

  return (
    <Box className="gap-4">
      <Text className="text-muted">{t(mailed ? 'code.mailed' : 'code.printed', { email })}</Text>
      <FormTextField
        control={form.control}
        name="code"
        testID="code"
        label={t('code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={handleSubmit}
      />
      <Box className="gap-1">
        <FormSubmit
          control={form.control}
          testID="submit-code"
          label={t('code.submit')}
          onPress={handleSubmit}
        />
        <Button testID="resend-code" variant="ghost" label={t('code.resend')} {...resend} />
      </Box>
    </Box>
  )
}
