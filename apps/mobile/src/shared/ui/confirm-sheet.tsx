import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { errorMessage } from '@/shared/lib/error-message'
import { Button } from './button'
import { Notice } from './notice'
import { Box } from './primitives'
import { Sheet, type SheetProps } from './sheet'
import { Text } from './text'

type Props = Pick<SheetProps, 'open' | 'onClose' | 'title' | 'testID'> & {
  message: string
  confirmLabel: string
  cancelLabel?: string
  destructive?: boolean
  /** Awaited: the sheet closes when it succeeds, and shows the error when it throws. */
  onConfirm: () => unknown
  children?: ReactNode
}

export function ConfirmSheet(props: Props) {
  return (
    <Sheet {...props}>
      <Question {...props} />
    </Sheet>
  )
}

function Question(props: Props) {
  const { message, confirmLabel, cancelLabel, destructive, onConfirm, onClose, children } = props
  const { t } = useTranslation('common')
  const [busy, setBusy] = useState(false)
  const [failure, setFailure] = useState<string>()

  async function handleConfirm() {
    setBusy(true)
    try {
      await onConfirm()
      onClose()
    } catch (error) {
      setFailure(errorMessage(error))
    } finally {
      setBusy(false)
    }
  }

  return (
    <>
      <Text className="text-muted">{message}</Text>
      {children}
      {failure ? <Notice testID="confirm-error" tone="danger" message={failure} /> : null}
      <Box className="gap-2">
        <Button
          testID="confirm"
          variant={destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          busy={busy}
          onPress={handleConfirm}
        />
        <Button
          testID="confirm-cancel"
          variant="ghost"
          label={cancelLabel ?? t('cancel')}
          onPress={onClose}
        />
      </Box>
    </>
  )
}
