import { decimalsOf } from '@dueday/money'
import { money, readAmount } from '@/shared/lib/money'
import { Text } from './text'
import { TextField, type TextFieldProps } from './text-field'

type Props = TextFieldProps & { value: string; currency: string }

/** Holds the text as typed, and shows under it how `readAmount` understands that. */
export function MoneyField({ currency, hint, ...props }: Props) {
  const reading = readAmount(props.value, currency, { allowZero: true })
  return (
    <TextField
      inputMode={decimalsOf(currency) === 0 ? 'numeric' : 'decimal'}
      autoComplete="off"
      placeholder={money.input(0, currency)}
      hint={[reading.ok && money.format(reading.amountMinor, currency), hint]
        .filter(Boolean)
        .join(' · ')}
      trailing={<Text className="pr-3.5 text-muted">{currency}</Text>}
      {...props}
    />
  )
}
