import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useUser } from '@/entities/session'
import { Card } from '@/shared/ui/card'
import { IconCircle } from '@/shared/ui/icon'
import { Row } from '@/shared/ui/row'
import { Sheet } from '@/shared/ui/sheet'
import { NameForm } from './name-form'

export function ProfileCard() {
  const { t } = useTranslation('account')
  const { displayName, email } = useUser()
  const [open, setOpen] = useState(false)
  return (
    <Card rows>
      <Row
        chevron
        testID="profile"
        leading={<IconCircle name="person" size={52} color="primary" />}
        title={displayName}
        subtitle={email}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('settings.editName')}>
        <NameForm displayName={displayName} onSaved={() => setOpen(false)} />
      </Sheet>
    </Card>
  )
}
