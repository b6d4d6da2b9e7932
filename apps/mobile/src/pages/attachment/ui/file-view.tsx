import type { Attachment } from '@dueday/api'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, ScrollView } from 'react-native'
import Pdf from 'react-native-pdf'
import { API_URL, authHeaders } from '@/shared/api'
import { ErrorState } from '@/shared/ui/query-state'

const FILL = { flex: 1 }

export function FileView({ id, name, mime }: Attachment) {
  const { t } = useTranslation('attachments')
  const [failed, setFailed] = useState(false)
  const source = { uri: `${API_URL}/attachments/${id}/file`, headers: authHeaders() }
  const shown = { source, style: FILL, onError: () => setFailed(true) }

  if (failed) return <ErrorState message={t('unreadable')} onRetry={() => setFailed(false)} />
  if (mime === 'application/pdf') return <Pdf {...shown} trustAllCerts={false} />
  return (
    <ScrollView maximumZoomScale={4} contentContainerStyle={FILL}>
      {/* Android sends a source's headers only when it is given in a list. */}
      <Image {...shown} source={[source]} alt={name} resizeMode="contain" />
    </ScrollView>
  )
}
