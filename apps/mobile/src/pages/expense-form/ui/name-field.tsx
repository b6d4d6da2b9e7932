import { memo } from 'react'
import { useController, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { fieldProps } from '@/shared/lib/forms'
import { TextField } from '@/shared/ui/text-field'
import type { FormFields, FormValues } from '../model/form-schema'
import { suggestCategory } from '../model/suggest-category'

type Props = { form: UseFormReturn<FormValues, unknown, FormFields>; isNew: boolean }

export const NameField = memo(function NameField({ form, isNew }: Props) {
  const { t } = useTranslation('bills')
  const controller = useController({ control: form.control, name: 'name' })

  function handleChange(name: string) {
    // The category follows the name until the user picks another.
    const follows = isNew && form.getValues('category') === suggestCategory(form.getValues('name'))
    if (follows) form.setValue('category', suggestCategory(name))
    controller.field.onChange(name)
  }

  return (
    <TextField
      {...fieldProps(controller)}
      testID="name"
      label={t('form.name')}
      placeholder={t('form.namePlaceholder')}
      autoFocus={isNew}
      autoComplete="off"
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={() => form.setFocus('amount')}
      onChange={handleChange}
    />
  )
})
