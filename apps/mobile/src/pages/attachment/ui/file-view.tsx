import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import Pdf from 'react-native-pdf'
import { useColors } from '@/shared/lib/use-colors'
import { EmptyState } from '@/shared/ui/empty-state'
import { Loading } from '@/shared/ui/spinner'
import { ZoomablePicture } from './zoomable-picture'

export type FileViewProps = { uri: string; name: string; isPdf: boolean }

export function FileView({ uri, name, isPdf }: FileViewProps) {
  const { t } = useTranslation('attachments')
  const { subtle } = useColors()
  const [failed, setFailed] = useState(false)
  const handleError = () => setFailed(true)

  if (failed) {
    return (
      <EmptyState
        icon="document-outline"
        title={t('unreadable')}
        message={t('unreadableMessage')}
      />
    )
  }
  if (!isPdf) return <ZoomablePicture source={{ uri }} alt={name} onError={handleError} />
  return (
    <Pdf
      source={{ uri }}
      style={{ flex: 1, backgroundColor: subtle }}
      renderActivityIndicator={() => <Loading />}
      onError={handleError}
    />
  )
}
