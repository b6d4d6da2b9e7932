import { useFormState, type Control, type FieldValues } from 'react-hook-form'
import { Button } from './button'
import { FormError } from './form-error'
import { Box } from './primitives'

type Props<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>
  label: string
  disabled?: boolean
  onPress: () => void
  testID?: string
}

/** The end of a form: its refusal, if any, over a button that is busy while it is sent. */
export function FormSubmit<Values extends FieldValues, Output>({
  control,
  ...button
}: Props<Values, Output>) {
  const { isSubmitting } = useFormState({ control })
  return (
    <Box className="gap-4">
      <FormError control={control} />
      <Button busy={isSubmitting} {...button} />
    </Box>
  )
}
