import type { Notification } from '@dueday/api'
import { describeAlert } from '@dueday/i18n'
import { useTranslation } from 'react-i18next'
import { LOCALE } from '@/shared/config/device'
import { dates } from '@/shared/lib/dates'
import { useIsCramped } from '@/shared/lib/use-is-cramped'
import { IconCircle } from '@/shared/ui/icon'
import { Pressable } from '@/shared/ui/pressable'
import { Box } from '@/shared/ui/primitives'
import { Text } from '@/shared/ui/text'
import { ALERT_ICONS } from '../model/appearance'

export function AlertRow({ alert, onPress }: { alert: Notification; onPress: () => void }) {
  const { t, i18n } = useTranslation('account')
  const { title, body } = describeAlert(i18n, alert, LOCALE)
  // A newer server may send a type that this app has no icon for.
  const icon = ALERT_ICONS[alert.type] ?? { name: 'notifications' }
  const isCramped = useIsCramped()
  return (
    <Pressable
      testID={`alert-${alert.type}`}
      onPress={onPress}
      className="flex-row gap-3 px-4 py-3"
    >
      {!isCramped && <IconCircle {...icon} />}
      <Box className="flex-1 gap-0.5">
        <Text className={alert.read ? undefined : 'font-semibold'}>{title}</Text>
        <Text variant="muted">{body}</Text>
        <Text variant="caption">{dates.instant(alert.sentAt)}</Text>
      </Box>
      <Box className="w-2.5 pt-2">
        {!alert.read && (
          <Box
            role="img"
            aria-label={t('inbox.unread')}
            className="h-2.5 w-2.5 rounded-full bg-primary"
          />
        )}
      </Box>
    </Pressable>
  )
}
