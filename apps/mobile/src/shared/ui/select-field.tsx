import { useState } from 'react'
import { cn } from '@/shared/lib/cn'
import { useIsCramped } from '@/shared/lib/use-is-cramped'
import { Field, type FieldProps } from './field'
import { PickerBox } from './picker-box'
import { SelectSheet, type Choice } from './select-sheet'

type Props<Value> = FieldProps & Choice<Value> & { placeholder?: string; disabled?: boolean }

export function SelectField<Value extends string | number>(props: Props<Value>) {
  const { label, error, placeholder, disabled, testID, options, value } = props
  const [open, setOpen] = useState(false)
  const chosen = options.find((option) => option.value === value)
  const isCramped = useIsCramped()
  return (
    <Field {...props} className={cn(props.className, isCramped && 'min-w-full')}>
      <PickerBox
        {...{ label, error, placeholder, disabled, testID }}
        text={chosen?.label}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      <SelectSheet {...props} title={label} open={open} onClose={() => setOpen(false)} />
    </Field>
  )
}
