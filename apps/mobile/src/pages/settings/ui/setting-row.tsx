import { IconCircle, type IconName } from '@/shared/ui/icon'
import { Row } from '@/shared/ui/row'
import { Text } from '@/shared/ui/text'

type Props = {
  icon: IconName
  title: string
  subtitle?: string
  value?: string
  onPress: () => void
  testID: string
}

export function SettingRow({ icon, value, ...props }: Props) {
  return (
    <Row
      chevron
      leading={<IconCircle name={icon} size={36} />}
      value={value && <Text className="text-muted">{value}</Text>}
      {...props}
    />
  )
}
