import { memo, useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useToday } from '@/shared/clock'
import { currencyOptions } from '@/shared/lib/currency-options'
import { fieldProps } from '@/shared/lib/forms'
import { readAmount } from '@/shared/lib/money'
import { Icon } from '@/shared/ui/icon'
import { MoneyField } from '@/shared/ui/money-field'
import { Pressable } from '@/shared/ui/pressable'
import { SelectSheet } from '@/shared/ui/select-sheet'
import { Text } from '@/shared/ui/text'
import { NewSharesPreview } from '@/widgets/new-shares-preview'
import type { FormControl } from '../model/form-schema'
import type { Original } from '../model/save-plan'

export const AmountField = memo(function AmountField({
  control,
  original,
}: {
  control: FormControl
  original?: Original
}) {
  const { t } = useTranslation('bills')
  const today = useToday()
  const amount = useController({ control, name: 'amount' })
  const { value: currency, onChange } = useController({
    control,
    name: 'currency',
    rules: { deps: amount.fieldState.error ? 'amount' : undefined },
  }).field
  const reading = readAmount(amount.field.value, currency)
  const isRepriced =
    original &&
    reading.ok &&
    (reading.amountMinor !== original.fields.amountMinor || currency !== original.fields.currency)

  return (
    <>
      <MoneyField
        {...fieldProps(amount)}
        testID="amount"
        label={t('form.amount')}
        currency={currency}
        trailing={<CurrencyButton value={currency} onChange={onChange} />}
      />
      {isRepriced && original.expense.addedOn !== today && (
        <Text testID="price-note" variant="muted" className="-mt-3">
          {t('form.priceFromToday')}
        </Text>
      )}
      {isRepriced && (
        <NewSharesPreview
          expenseId={original.expense.id}
          amountMinor={reading.amountMinor}
          currency={currency}
        />
      )}
    </>
  )
})

function CurrencyButton({ value, onChange }: { value: string; onChange: (code: string) => void }) {
  const { t } = useTranslation('bills')
  const [open, setOpen] = useState(false)
  return (
    <>
      <Pressable
        testID="currency"
        aria-label={`${t('form.currency')}: ${value}`}
        className="flex-row items-center gap-1.5 self-stretch border-l border-border px-3.5"
        onPress={() => setOpen(true)}
      >
        <Text className="font-medium">{value}</Text>
        <Icon name="chevron-down" size={18} color="muted" />
      </Pressable>
      <SelectSheet
        searchable
        testID="currency"
        title={t('form.currency')}
        options={open ? currencyOptions(value) : []}
        {...{ value, onChange, open }}
        onClose={() => setOpen(false)}
      />
    </>
  )
}
