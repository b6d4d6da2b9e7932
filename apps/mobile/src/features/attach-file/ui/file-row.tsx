import { useTranslation } from 'react-i18next'
import { IconCircle } from '@/shared/ui/icon'
import { IconButton } from '@/shared/ui/icon-button'
import { Row } from '@/shared/ui/row'

type Props = { name: string; subtitle: string; onOpen?: () => void; onRemove?: () => void }

export function FileRow({ name, subtitle, onOpen, onRemove }: Props) {
  const { t } = useTranslation('attachments')
  return (
    <Row
      testID="attachment"
      title={name}
      subtitle={subtitle}
      leading={<IconCircle name={/\.pdf$/i.test(name) ? 'document-text' : 'image'} />}
      onPress={onOpen}
      action={
        onRemove && (
          <IconButton
            testID="remove-attachment"
            icon="trash-outline"
            color="muted"
            label={t('remove', { name })}
            onPress={onRemove}
          />
        )
      }
    />
  )
}
