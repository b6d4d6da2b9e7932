import { passwordChangeSchema } from '@dueday/api'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { api, unwrap } from '@/shared/api'
import { submitForm } from '@/shared/lib/forms'
import { showToast } from '@/shared/lib/toasts'
import { FormSubmit } from '@/shared/ui/form-submit'
import { PasswordField } from '@/shared/ui/password-field'
import { Box } from '@/shared/ui/primitives'

type Props = {
  asksForCurrent?: boolean
  /** The token of a session that the app has not started yet. */
  token?: string
  onSaved: () => unknown
}

export function PasswordForm({ asksForCurrent, token, onSaved }: Props) {
  const { t } = useTranslation('account')
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { password: '', currentPassword: asksForCurrent ? '' : undefined },
  })
  const handleSubmit = submitForm(form, async ({ password, currentPassword }) => {
    const body = { password, currentPassword: currentPassword || undefined }
    const headers = token ? { Authorization: `Bearer ${token}` } : {}
    await unwrap(api.PUT('/me/password', { body, headers }))
    showToast(t('newPassword.saved'))
    await onSaved()
  })

  return (
    <Box className="gap-4">
      {asksForCurrent && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          testID="current-password"
          label={t('newPassword.current')}
          hint={t('newPassword.currentHint')}
          autoComplete="current-password"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <PasswordField
        control={form.control}
        name="password"
        testID="new-password"
        label={t('newPassword.label')}
        hint={t('passwordHint')}
        autoComplete="new-password"
        onSubmitEditing={handleSubmit}
      />
      <FormSubmit
        control={form.control}
        testID="save-password"
        label={t('newPassword.submit')}
        onPress={handleSubmit}
      />
    </Box>
  )
}
