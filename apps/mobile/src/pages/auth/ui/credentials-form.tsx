import { useTranslation } from 'react-i18next'
import { Button } from '@/shared/ui/button'
import { FormSubmit } from '@/shared/ui/form-submit'
import { FormTextField } from '@/shared/ui/form-text-field'
import { PasswordField } from '@/shared/ui/password-field'
import { Box } from '@/shared/ui/primitives'
import { useCredentialsForm, type CredentialsOptions } from '../model/use-credentials-form'

type Props = CredentialsOptions & { onSwitch: (typedEmail: string) => void }

export function CredentialsForm({ onSwitch, ...options }: Props) {
  const { t } = useTranslation('account')
  const { form, submit, sendCode, isSendingCode } = useCredentialsForm(options)
  const { purpose } = options
  const isNew = purpose === 'signUp'

  return (
    <Box className="gap-4">
      <FormTextField
        control={form.control}
        name="email"
        testID="email"
        label={t('email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        testID="password"
        label={t('password')}
        hint={isNew ? t('passwordHint') : undefined}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {!isNew && (
        <Button
          small
          testID="forgot-password"
          variant="ghost"
          className="-my-3 self-end px-0"
          label={t('signIn.forgot')}
          disabled={isSendingCode}
          onPress={() => sendCode({ forgotPassword: true })}
        />
      )}
      <Box className="gap-2">
        <FormSubmit
          control={form.control}
          testID="submit"
          label={t(`${purpose}.submit`)}
          onPress={submit}
        />
        <Button
          testID="use-code"
          variant="secondary"
          label={t(`${purpose}.byCode`)}
          busy={isSendingCode}
          onPress={() => sendCode({ forgotPassword: false })}
        />
        <Button
          testID="switch-auth"
          variant="ghost"
          className="px-0"
          label={t(`${purpose}.otherWay`)}
          onPress={() => onSwitch(form.getValues('email'))}
        />
      </Box>
    </Box>
  )
}
