import { router } from 'expo-router'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { updateProfile, useUser } from '@/entities/session'
import { currencyOptions } from '@/shared/lib/currency-options'
import { Card } from '@/shared/ui/card'
import { Section } from '@/shared/ui/section'
import { ChoiceRow } from './choice-row'
import { SettingRow } from './setting-row'

export function MoneySettings() {
  const { t } = useTranslation('account')
  const { defaultCurrency } = useUser()
  const currencies = useMemo(() => currencyOptions(defaultCurrency), [defaultCurrency])
  return (
    <Section title={t('settings.money')}>
      <Card rows>
        <ChoiceRow
          searchable
          testID="default-currency"
          icon="cash"
          title={t('settings.currency')}
          subtitle={t('settings.currencyHint')}
          options={currencies}
          value={defaultCurrency}
          onSave={(currency) => updateProfile({ defaultCurrency: currency })}
        />
        <SettingRow
          testID="open-splits"
          icon="people"
          title={t('settings.splits')}
          onPress={() => router.push('/splits')}
        />
        <SettingRow
          testID="open-subscriptions"
          icon="card"
          title={t('settings.subscriptions')}
          onPress={() => router.push('/subscriptions')}
        />
      </Card>
    </Section>
  )
}
