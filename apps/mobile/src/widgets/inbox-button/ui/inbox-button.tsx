import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useUnreadCount } from '@/entities/notification'
import { Icon } from '@/shared/ui/icon'
import { Pressable } from '@/shared/ui/pressable'
import { Box } from '@/shared/ui/primitives'
import { Text } from '@/shared/ui/text'

export function InboxButton() {
  const { t } = useTranslation('account')
  const count = useUnreadCount()
  return (
    <Pressable
      testID="inbox-button"
      aria-label={count > 0 ? t('inbox.withUnread', { count }) : t('inbox.title')}
      onPress={() => router.push('/inbox')}
      className="h-11 w-11 items-center justify-center rounded-full bg-card shadow-soft"
    >
      <Icon name="notifications-outline" />
      {count > 0 && (
        <Box
          testID="unread-count"
          className="absolute -right-1 -top-1 h-5 min-w-5 items-center justify-center rounded-full bg-primary px-1"
        >
          <Text
            variant="caption"
            maxFontSizeMultiplier={1}
            className="font-semibold text-on-primary"
          >
            {count > 99 ? '99+' : count}
          </Text>
        </Box>
      )}
    </Pressable>
  )
}
