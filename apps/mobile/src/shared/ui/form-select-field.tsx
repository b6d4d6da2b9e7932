import type { ComponentProps } from 'react'
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form'
import { fieldProps } from '@/shared/lib/forms'
import { SelectField } from './select-field'

type Props<Values extends FieldValues, Output> = Omit<
  ComponentProps<typeof SelectField>,
  'value' | 'onChange'
> & { control: Control<Values, unknown, Output>; name: FieldPath<Values> }

/** A select bound to a form. */
export function FormSelectField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { control, name, ...field } = props
  return <SelectField {...field} {...fieldProps(useController({ control, name }))} />
}
