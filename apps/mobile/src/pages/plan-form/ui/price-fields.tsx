import type { PlanFields } from '@dueday/api'
import { PLAN_INTERVALS } from '@dueday/domain'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { fieldProps } from '@/shared/lib/forms'
import { CurrencyField } from '@/shared/ui/currency-field'
import { MoneyField } from '@/shared/ui/money-field'
import { Notice } from '@/shared/ui/notice'
import { SelectField } from '@/shared/ui/select-field'
import type { PlanValues } from '../model/plan-values'

type Props = { control: Control<PlanValues, unknown, PlanFields>; locked: boolean }

export function PriceFields({ control, locked }: Props) {
  const { t } = useTranslation('billing')
  const amount = fieldProps(useController({ control, name: 'amount' }))
  const currency = fieldProps(useController({ control, name: 'currency' }))
  const interval = fieldProps(useController({ control, name: 'interval' }))
  return (
    <>
      {locked && <Notice testID="price-locked" icon="lock-closed" message={t('plan.locked')} />}
      <MoneyField
        {...amount}
        testID="plan-amount"
        label={t('plan.amount')}
        currency={currency.value}
        editable={!locked}
      />
      <CurrencyField
        {...currency}
        testID="plan-currency"
        label={t('plan.currency')}
        disabled={locked}
      />
      <SelectField
        {...interval}
        testID="plan-interval"
        label={t('plan.interval')}
        options={PLAN_INTERVALS.map((value) => ({ value, label: t(`interval.${value}`) }))}
        disabled={locked}
      />
    </>
  )
}
