import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form'
import { fieldProps } from '@/shared/lib/forms'
import { TextField, type TextFieldProps } from './text-field'

export type FormTextFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  'value' | 'onChange'
> & {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
}

/** A text field bound to a form; typing draws only this field again. */
export function FormTextField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  const { control, name, ...field } = props
  return <TextField {...field} {...fieldProps(useController({ control, name }))} />
}
