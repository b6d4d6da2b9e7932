import { useState, type ComponentProps } from 'react'
import { ConfirmSheet } from './confirm-sheet'
import { OnlineButton } from './online-button'

type Question = Omit<ComponentProps<typeof ConfirmSheet>, 'open' | 'onClose' | 'confirmLabel'>

type Props = Question & {
  label: string
  /** By default the button's own label. */
  confirmLabel?: string
  variant?: ComponentProps<typeof OnlineButton>['variant']
  small?: boolean
  /** False hides the button. An open question outlives it, so that a refusal can still be read. */
  offered?: boolean
}

/** A button for something that needs the server, and that asks first. */
export function ConfirmButton(props: Props) {
  const { label, variant = 'ghost-danger', small, offered = true, testID, ...question } = props
  const [open, setOpen] = useState(false)
  return (
    <>
      {offered && (
        <OnlineButton {...{ label, variant, small, testID }} action={() => setOpen(true)} />
      )}
      <ConfirmSheet confirmLabel={label} {...question} open={open} onClose={() => setOpen(false)} />
    </>
  )
}
