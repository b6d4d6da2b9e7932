import { useState, type ComponentProps } from 'react'
import { showError } from '@/shared/lib/toasts'
import { SelectSheet, type Choice } from '@/shared/ui/select-sheet'
import { SettingRow } from './setting-row'

type Props<Value> = Omit<ComponentProps<typeof SettingRow>, 'onPress'> &
  Omit<Choice<Value>, 'onChange'> & { onSave: (value: Value) => Promise<unknown> }

/** Shows the new choice at once, and the old one again if saving fails. */
export function ChoiceRow<Value extends string | number>(props: Props<Value>) {
  const { options, value, searchable, columns, onSave, ...row } = props
  const [open, setOpen] = useState(false)
  const [saving, setSaving] = useState<Value>()
  const shown = saving ?? value

  async function handleChange(choice: Value) {
    setSaving(choice)
    await onSave(choice).catch(showError)
    setSaving(undefined)
  }

  return (
    <>
      <SettingRow
        {...row}
        subtitle={`${options.find((option) => option.value === shown)?.label} · ${row.subtitle}`}
        onPress={() => setOpen(true)}
      />
      <SelectSheet
        {...{ open, options, searchable, columns }}
        title={row.title}
        value={shown}
        onChange={handleChange}
        onClose={() => setOpen(false)}
      />
    </>
  )
}
