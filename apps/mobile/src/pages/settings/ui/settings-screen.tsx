import { useTranslation } from 'react-i18next'
import { useUser } from '@/entities/session'
import { DeleteMyData } from '@/features/delete-account'
import { ModeSwitch } from '@/features/switch-mode'
import { TabScreen } from '@/shared/ui/tab-screen'
import { DeletionNotice } from '@/widgets/deletion-notice'
import { AccountSettings } from './account-settings'
import { MoneySettings } from './money-settings'
import { ProfileCard } from './profile-card'
import { ReminderSettings } from './reminder-settings'

export function SettingsScreen() {
  const { t } = useTranslation('account')
  // An account that awaits deletion takes no changes.
  const isEditable = !useUser().deletionRequestedAt
  return (
    <TabScreen testID="settings-screen" title={t('settings.title')}>
      <DeletionNotice />
      {isEditable && (
        <>
          <ProfileCard />
          <ModeSwitch />
          <ReminderSettings />
          <MoneySettings />
        </>
      )}
      <AccountSettings />
      {isEditable && <DeleteMyData />}
    </TabScreen>
  )
}
