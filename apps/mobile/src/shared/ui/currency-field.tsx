import { useMemo } from 'react'
import { currencyOptions } from '@/shared/lib/currency-options'
import type { FieldProps } from './field'
import { SelectField } from './select-field'

type Props = FieldProps & { value: string; onChange: (code: string) => void; disabled?: boolean }

export function CurrencyField(props: Props) {
  const options = useMemo(() => currencyOptions(props.value), [props.value])
  return <SelectField searchable options={options} {...props} />
}
