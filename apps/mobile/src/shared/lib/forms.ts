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

const submitting = new WeakSet<object>()

/** A form's submit handler. What `save` throws is shown in the form, and the values stay. */
export function submitForm<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
  renamed?: Record<string, FieldPath<Values>>,
) {
  const submit = form.handleSubmit((values) =>
    save(values).catch((error) => applyFieldErrors(form, error, renamed)),
  )
  // The keyboard's Enter key still works while the button is busy.
  return async () => {
    if (submitting.has(form.control)) return
    submitting.add(form.control)
    await submit().finally(() => submitting.delete(form.control))
  }
}
