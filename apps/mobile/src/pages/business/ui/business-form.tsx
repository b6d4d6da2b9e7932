import { businessProfileSchema, type BusinessProfile } from '@dueday/api'
import { zodResolver } from '@hookform/resolvers/zod'
import { router } from 'expo-router'
import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { saveBusiness } from '@/entities/provider'
import { updateProfile, useUser } from '@/entities/session'
import { useOnline } from '@/shared/api'
import { fieldProps, submitForm } from '@/shared/lib/forms'
import { goBack } from '@/shared/lib/go-back'
import { showToast } from '@/shared/lib/toasts'
import { CurrencyField } from '@/shared/ui/currency-field'
import { FormSubmit } from '@/shared/ui/form-submit'
import { FormTextField } from '@/shared/ui/form-text-field'
import { Text } from '@/shared/ui/text'
import { useLeaveGuard } from '@/shared/ui/use-leave-guard'

export function BusinessForm({ saved }: { saved: BusinessProfile | null }) {
  const { t } = useTranslation(['billing', 'common'])
  const { mode, defaultCurrency } = useUser()
  const form = useForm({
    resolver: zodResolver(businessProfileSchema),
    defaultValues: {
      businessName: saved?.businessName ?? '',
      payoutCurrency: saved?.payoutCurrency ?? defaultCurrency,
    },
  })
  const { control } = form
  const { leaveSheet, allowLeave } = useLeaveGuard(form.formState.isDirty)

  const handleSubmit = submitForm(form, async (profile) => {
    await saveBusiness(profile)
    if (mode !== 'provider') await updateProfile({ mode: 'provider' })
    showToast(t('business.saved'))
    allowLeave()
    if (mode === 'provider') goBack('/settings')
    else router.dismissTo('/dashboard')
  })

  return (
    <>
      {!saved && <Text className="text-muted">{t('business.intro')}</Text>}
      <FormTextField
        control={control}
        name="businessName"
        testID="business-name"
        label={t('business.name')}
        hint={t('business.nameHint')}
        autoCapitalize="words"
      />
      <CurrencyField
        {...fieldProps(useController({ control, name: 'payoutCurrency' }))}
        testID="payout-currency"
        label={t('business.currency')}
        hint={t('business.currencyHint')}
      />
      <FormSubmit
        control={control}
        testID="save-business"
        label={t('common:save')}
        disabled={!useOnline()}
        onPress={handleSubmit}
      />
      {leaveSheet}
    </>
  )
}
