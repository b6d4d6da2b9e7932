import { useTranslation } from 'react-i18next'
import { TextInput } from 'react-native'
import { useColors } from '@/shared/lib/use-colors'
import { Icon } from './icon'
import { IconButton } from './icon-button'
import { Box } from './primitives'

type Props = { value: string; onChange: (text: string) => void; label?: string; testID?: string }

export function SearchField({ value, onChange, label, testID }: Props) {
  const { t } = useTranslation('common')
  return (
    <Box className="min-h-11 flex-row items-center rounded-control bg-subtle pl-3">
      <Icon name="search" size={18} color="muted" />
      <TextInput
        testID={testID}
        aria-label={label ?? t('search')}
        placeholder={label ?? t('search')}
        placeholderTextColor={useColors().muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        className="min-w-0 flex-1 self-stretch px-2 py-2 font-sans text-[1rem] text-ink"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('clear')}
          onPress={() => onChange('')}
        />
      )}
    </Box>
  )
}
