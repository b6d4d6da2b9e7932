import { MAX_ATTACHMENTS } from '@dueday/api'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { useAction } from '@/shared/lib/use-action'
import { Button } from '@/shared/ui/button'
import { Box } from '@/shared/ui/primitives'
import { Text } from '@/shared/ui/text'
import { chooseFile, choosePhoto, takePhoto } from '../api/pick'
import type { PickedFile } from '../model/picked-file'

type Props = { count: number; onPick: (file: PickedFile) => void }

export function PickButtons({ count, onPick }: Props) {
  const { t } = useTranslation('attachments')
  const deliver = (file?: PickedFile) => file && onPick(file)
  const camera = useAction(() => takePhoto().then(deliver))
  const photos = useAction(() => choosePhoto().then(deliver))
  const files = useAction(() => chooseFile().then(deliver))

  if (count >= MAX_ATTACHMENTS)
    return <Text variant="muted">{t('errors.too_many_attachments')}</Text>
  const disabled = camera.busy || photos.busy || files.busy
  const look = { small: true, variant: 'secondary', className: 'grow', disabled } as const
  return (
    <Box className="gap-1.5">
      <Box className="flex-row flex-wrap gap-2">
        <Button {...look} {...camera} testID="attach-photo" icon="camera" label={t('camera')} />
        {/* Only on iOS does the file picker leave the photo library out. */}
        {Platform.OS === 'ios' && (
          <Button {...look} {...photos} icon="images" label={t('photos')} />
        )}
        <Button {...look} {...files} testID="attach-file" icon="attach" label={t('files')} />
      </Box>
      <Text variant="muted">{t('hint')}</Text>
    </Box>
  )
}
