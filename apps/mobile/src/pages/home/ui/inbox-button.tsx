import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useUnreadCount } from '@/entities/notification'
import { Icon } from '@/shared/ui/icon'
import { Pressable } from '@/shared/ui/pressable'
import { Text } from '@/shared/ui/text'

const MAX_COUNT = 99

export function InboxButton() {
  const { t } = useTranslation('bills')
  const count = useUnreadCount()
  return (
    <Pressable
      testID="open-inbox"
      aria-label={count > 0 ? t('home.inboxUnread', { count }) : t('home.inbox')}
      className="h-11 w-11 items-center justify-center rounded-full bg-card shadow-soft"
      onPress={() => router.push('/inbox')}
    >
      <Icon name="notifications-outline" />
      {count > 0 && (
        <View className="absolute -right-1 -top-1 min-w-5 items-center rounded-full bg-primary px-1.5 py-0.5">
          <Text testID="unread-count" variant="caption" maxFontSizeMultiplier={1.2} className="font-semibold text-on-primary">
            {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
          </Text>
        </View>
      )}
    </Pressable>
  )
}
