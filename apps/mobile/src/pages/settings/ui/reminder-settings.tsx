import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, Platform } from 'react-native'
import { updateProfile, useUser } from '@/entities/session'
import { useReminderPermission } from '@/features/local-reminders'
import { dates } from '@/shared/lib/dates'
import { showError } from '@/shared/lib/toasts'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { Notice } from '@/shared/ui/notice'
import { Section } from '@/shared/ui/section'
import { ChoiceRow } from './choice-row'
import { SettingRow } from './setting-row'

// From Android 12 (API 31) exact alarms are a permission of their own, given in system settings.
const asksForExactAlarms = () => Platform.OS === 'android' && Platform.Version >= 31
const openExactAlarmSettings = () =>
  Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(showError)

const hourOptions = () =>
  Array.from({ length: 24 }, (_, value) => ({ value, label: dates.hour(value) }))

export function ReminderSettings() {
  const { t } = useTranslation('account')
  const { reminderHour, timeZone } = useUser()
  const { status, request, openSettings } = useReminderPermission()
  const hours = useMemo(() => hourOptions(), [])

  return (
    <Section title={t('settings.reminders')}>
      {(status === 'denied' || status === 'undetermined') && (
        <Notice
          testID="notification-prompt"
          tone="warning"
          icon="notifications-off"
          title={t('notifications.offTitle')}
          message={t('notifications.offMessage')}
        >
          <Button
            small
            testID="allow-notifications"
            label={t(status === 'denied' ? 'notifications.openSettings' : 'notifications.turnOn')}
            onPress={() => (status === 'denied' ? openSettings() : request())}
          />
        </Notice>
      )}
      <Card rows>
        <ChoiceRow
          testID="reminder-time"
          icon="time"
          title={t('settings.reminderTime')}
          subtitle={timeZone.replaceAll('_', ' ')}
          options={hours}
          columns={3}
          value={reminderHour}
          onSave={(hour) => updateProfile({ reminderHour: hour })}
        />
        {status === 'granted' && asksForExactAlarms() && (
          <SettingRow
            testID="exact-alarms"
            icon="alarm"
            title={t('notifications.exactTitle')}
            subtitle={t('notifications.exactHint')}
            onPress={openExactAlarmSettings}
          />
        )}
      </Card>
    </Section>
  )
}
