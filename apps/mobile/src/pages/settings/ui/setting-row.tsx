import { IconCircle, type IconName } from '@/shared/ui/icon'
import { Row } from '@/shared/ui/row'

type Props = {
  icon: IconName
  title: string
  subtitle?: string
  onPress: () => void
  testID: string
}

export function SettingRow({ icon, ...props }: Props) {
  return <Row chevron leading={<IconCircle name={icon} size={36} />} {...props} />
}
