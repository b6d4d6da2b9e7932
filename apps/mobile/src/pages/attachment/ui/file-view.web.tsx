import { useTranslation } from 'react-i18next'
import { Button } from '@/shared/ui/button'
import { EmptyState } from '@/shared/ui/empty-state'
import { Box } from '@/shared/ui/primitives'
import type { FileViewProps } from './file-view'

const FILL = { width: '100%', height: '100%', border: 0, objectFit: 'scale-down' } as const

/** Chrome on Android shows no PDF inside a page, and Safari on a phone only its first sheet. */
export function FileView({ uri, name, isPdf }: FileViewProps) {
  const { t } = useTranslation('attachments')

  function handleDownload() {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click()
  }

  return (
    <>
      {isPdf && !navigator.pdfViewerEnabled ? (
        <EmptyState icon="document-text" title={t('noViewer')} message={t('noViewerMessage')} />
      ) : (
        <Box className="min-h-0 flex-1 bg-subtle">
          {isPdf ? (
            <iframe src={`${uri}#toolbar=0&view=FitH`} title={name} style={FILL} />
          ) : (
            <img src={uri} alt={name} style={FILL} />
          )}
        </Box>
      )}
      <Button
        testID="download"
        variant="secondary"
        icon="download-outline"
        className="mx-4 my-3"
        label={t('download')}
        onPress={handleDownload}
      />
    </>
  )
}
