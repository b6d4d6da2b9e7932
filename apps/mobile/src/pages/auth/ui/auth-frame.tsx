import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Image } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { FormScroll } from '@/shared/ui/form-scroll'
import { Box } from '@/shared/ui/primitives'
import { Text } from '@/shared/ui/text'

type Props = { title: string; children: ReactNode; testID: string }

export function AuthFrame({ title, children, testID }: Props) {
  const { t } = useTranslation('account')
  const { top, bottom } = useSafeAreaInsets()
  return (
    <Box
      testID={testID}
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <FormScroll>
        <Box className="grow justify-center gap-2 px-6 py-3">
          <Box className="flex-row items-center gap-2.5">
            <Image
              aria-hidden
              source={require('../../../../assets/logo.png')}
              style={{ width: 40, height: 40 }}
            />
            <Text variant="heading">{t('product')}</Text>
          </Box>
          <Text variant="title" role="heading" className="mt-3">
            {title}
          </Text>
          {children}
        </Box>
      </FormScroll>
    </Box>
  )
}
