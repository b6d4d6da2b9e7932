import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { readBusiness } from '@/entities/provider'
import { updateProfile, useUser } from '@/entities/session'
import { useOnline } from '@/shared/api'
import { useAction } from '@/shared/lib/use-action'
import { Card } from '@/shared/ui/card'
import { IconCircle } from '@/shared/ui/icon'
import { Row } from '@/shared/ui/row'
import { SwitchRow } from '@/shared/ui/switch-row'

/** The first switch leads through the business profile, whose saving turns the mode on. */
export function ModeSwitch() {
  const { t } = useTranslation('billing')
  const isProvider = useUser().mode === 'provider'
  const online = useOnline()
  const { busy, onPress } = useAction(async () => {
    if (!isProvider && !(await readBusiness())) return router.push('/business')
    return updateProfile({ mode: isProvider ? 'personal' : 'provider' })
  })

  return (
    <Card rows>
      <SwitchRow
        testID="mode-switch"
        label={t('mode.label')}
        hint={t('mode.hint')}
        value={isProvider}
        disabled={busy || !online}
        onChange={onPress}
      />
      {isProvider && (
        <Row
          chevron
          testID="business-profile"
          title={t('business.title')}
          leading={<IconCircle name="storefront" size={36} />}
          onPress={() => router.push('/business')}
        />
      )}
    </Card>
  )
}
