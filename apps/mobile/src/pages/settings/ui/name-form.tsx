import { nameSchema } from '@dueday/api'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { updateProfile } from '@/entities/session'
import { submitForm } from '@/shared/lib/forms'
import { FormSubmit } from '@/shared/ui/form-submit'
import { FormTextField } from '@/shared/ui/form-text-field'

const schema = z.object({ displayName: nameSchema })

export function NameForm({ displayName, onSaved }: { displayName: string; onSaved: () => void }) {
  const { t } = useTranslation(['account', 'common'])
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { displayName } })
  const handleSubmit = submitForm(form, (profile) => updateProfile(profile).then(onSaved))
  return (
    <>
      <FormTextField
        control={form.control}
        name="displayName"
        testID="display-name"
        label={t('settings.name')}
        hint={t('settings.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={handleSubmit}
      />
      <FormSubmit
        control={form.control}
        testID="save-name"
        label={t('common:save')}
        onPress={handleSubmit}
      />
    </>
  )
}
