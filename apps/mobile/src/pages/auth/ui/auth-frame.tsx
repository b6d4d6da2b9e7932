import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { FormScroll } from '@/shared/ui/form-scroll'
import { Text } from '@/shared/ui/text'

type Props = { title: string; children: ReactNode; testID: string }

export function AuthFrame({ title, children, testID }: Props) {
  const { t } = useTranslation('account')
  const { top, bottom } = useSafeAreaInsets()
  return (
    <View
      testID={testID}
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <FormScroll>
        <View className="grow justify-center gap-2 px-6 py-3">
          <View className="flex-row items-center gap-2.5">
            <Image
              aria-hidden
              source={require('../../../../assets/logo.png')}
              style={{ width: 40, height: 40 }}
            />
            <Text variant="heading">{t('product')}</Text>
          </View>
          <Text variant="title" role="heading" className="mt-3">
            {title}
          </Text>
          {children}
        </View>
      </FormScroll>
    </View>
  )
}
