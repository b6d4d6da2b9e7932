import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/shared/ui/button'
import { ConfirmSheet } from '@/shared/ui/confirm-sheet'
import { Icon } from '@/shared/ui/icon'
import { Box } from '@/shared/ui/primitives'
import { Text } from '@/shared/ui/text'
import { requestDeletion } from '../api/request-deletion'

const EFFECTS = [
  ['content', 'receipt-outline'],
  ['splits', 'people-outline'],
  ['subscriptions', 'card-outline'],
  ['account', 'log-out-outline'],
  ['settlements', 'archive-outline'],
] as const

export function DeleteMyData() {
  const { t } = useTranslation('deletion')
  const [open, setOpen] = useState(false)
  return (
    <>
      <Button
        testID="delete-my-data"
        variant="ghost-danger"
        icon="trash-outline"
        label={t('action')}
        onPress={() => setOpen(true)}
      />
      <ConfirmSheet
        destructive
        testID="delete-my-data-sheet"
        open={open}
        title={t('confirm.title')}
        message={t('confirm.message')}
        confirmLabel={t('action')}
        cancelLabel={t('confirm.keep')}
        onConfirm={requestDeletion}
        onClose={() => setOpen(false)}
      >
        <Box className="gap-3">
          {EFFECTS.map(([effect, icon]) => (
            <Box key={effect} className="flex-row items-center gap-3">
              <Icon name={icon} />
              <Text className="flex-1 text-sm">{t(`confirm.${effect}`)}</Text>
            </Box>
          ))}
        </Box>
      </ConfirmSheet>
    </>
  )
}
