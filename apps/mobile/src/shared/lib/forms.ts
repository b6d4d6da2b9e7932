import type {
  ControllerFieldState,
  ControllerRenderProps,
  FieldPath,
  FieldValues,
  UseFormReturn,
} from 'react-hook-form'
import { errorMessage } from './error-message'

/** Turns what a `Controller` renders with into the props of any field of the kit. */
export function fieldProps<Values extends FieldValues, Name extends FieldPath<Values>>(controller: {
  field: ControllerRenderProps<Values, Name>
  fieldState: ControllerFieldState
}) {
  const { value, onChange, onBlur, ref } = controller.field
  return { value, onChange, onBlur, ref, error: controller.fieldState.error?.message }
}

/**
 * Puts a refusal's messages beside their fields. One that names no field of this form goes to
 * `root`, which `FormError` shows. `renamed` maps the server's field names to the form's.
 */
export function applyFieldErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>,
  error: unknown,
  renamed: Record<string, FieldPath<Values>> = {},
) {
  const fields = (error as { fields?: Record<string, string> } | undefined)?.fields ?? {}
  const refusals = Object.entries(fields)
  if (refusals.length === 0) form.setError('root', { message: errorMessage(error) })
  for (const [field, message] of refusals) {
    const name = renamed[field] ?? (field as FieldPath<Values>)
    form.setError(form.getValues(name) === undefined ? 'root' : name, { message })
  }
}
