import type { PlanFields } from '@dueday/api'
import { PLAN_INTERVALS } from '@dueday/domain'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { fieldProps } from '@/shared/lib/forms'
import { CurrencyField } from '@/shared/ui/currency-field'
import { MoneyField } from '@/shared/ui/money-field'
import { SelectField } from '@/shared/ui/select-field'
import type { PlanValues } from '../model/plan-values'

type Props = { control: Control<PlanValues, unknown, PlanFields> }

export function PriceFields({ control }: Props) {
  const { t } = useTranslation('billing')
  const amount = fieldProps(useController({ control, name: 'amount' }))
  const currency = fieldProps(useController({ control, name: 'currency' }))
  const interval = fieldProps(useController({ control, name: 'interval' }))
  return (
    <>
      <MoneyField
        {...amount}
        testID="plan-amount"
        label={t('plan.amount')}
        currency={currency.value}
      />
      <CurrencyField {...currency} testID="plan-currency" label={t('plan.currency')} />
      <SelectField
        {...interval}
        testID="plan-interval"
        label={t('plan.interval')}
        options={PLAN_INTERVALS.map((value) => ({ value, label: t(`interval.${value}`) }))}
      />
    </>
  )
}
