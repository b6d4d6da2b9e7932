import { useFormState, type Control, type FieldValues } from 'react-hook-form'
import { Notice } from './notice'

/** Shows the refusal that `applyFieldErrors` could not put beside a field. */
export function FormError<Values extends FieldValues, Output>(props: {
  control: Control<Values, unknown, Output>
}) {
  const message = useFormState(props).errors.root?.message
  return message ? <Notice testID="form-error" tone="danger" message={message} /> : null
}
