import { useTranslation } from 'react-i18next'
import { ApiError } from '@/shared/api'
import { errorMessage } from '@/shared/lib/error-message'
import { Button } from '@/shared/ui/button'
import { Notice } from '@/shared/ui/notice'

const FILE_REFUSED = [409, 413, 422]

type Props = {
  tone: 'warning' | 'danger'
  title?: string
  error: Error
  onRetry: () => void
  testID?: string
}

/** Offers another try, unless the file itself was refused. */
export function Failure({ error, onRetry, ...notice }: Props) {
  const { t } = useTranslation('common')
  const isFinal = error instanceof ApiError && FILE_REFUSED.includes(error.status)
  return (
    <Notice {...notice} message={errorMessage(error)}>
      {!isFinal && <Button small variant="ghost" label={t('retry')} onPress={onRetry} />}
    </Notice>
  )
}
