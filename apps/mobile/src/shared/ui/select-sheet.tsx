import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'
import { Icon } from './icon'
import { Pressable } from './pressable'
import { SearchField } from './search-field'
import { Sheet, type SheetProps } from './sheet'
import { Text } from './text'

export type Option<Value> = { value: Value; label: string; hint?: string; leading?: ReactNode }

export type Choice<Value> = {
  options: readonly Option<Value>[]
  value: Value | null | undefined
  onChange: (value: Value) => void
  searchable?: boolean
}

type Props<Value> = Choice<Value> & Pick<SheetProps, 'open' | 'onClose' | 'title' | 'testID'>

/** Each option has the testID `option-<value>`. */
export function SelectSheet<Value extends string | number>(props: Props<Value>) {
  const { open, onClose, title, testID } = props
  return (
    <Sheet {...{ open, onClose, title }} scroll={false} testID={testID && `${testID}-sheet`}>
      <Options {...props} />
    </Sheet>
  )
}

function Options<Value extends string | number>(props: Props<Value>) {
  const { options, value, searchable, onChange, onClose } = props
  const { t } = useTranslation('common')
  const [search, setSearch] = useState('')
  const wanted = search.trim().toLowerCase()
  const matches = options.filter(
    (option) => !wanted || `${option.label} ${option.hint ?? ''}`.toLowerCase().includes(wanted),
  )

  function handleChoose(option: Option<Value>) {
    onClose()
    onChange(option.value)
  }

  return (
    <>
      {searchable && <SearchField testID="option-search" value={search} onChange={setSearch} />}
      <FlatList
        data={matches}
        // With a search the height is fixed, so that the sheet does not jump while typing.
        className={searchable ? 'h-96 shrink grow-0' : 'shrink grow-0'}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(option) => String(option.value)}
        ListEmptyComponent={<Text className="py-6 text-center text-muted">{t('noMatches')}</Text>}
        renderItem={({ item }) => (
          <Pressable
            role="radio"
            aria-checked={item.value === value}
            testID={`option-${item.value}`}
            onPress={() => handleChoose(item)}
            className="min-h-13 flex-row items-center gap-3 py-1.5"
          >
            {item.leading}
            <View className="flex-1">
              <Text className={item.value === value ? 'font-semibold text-primary' : undefined}>
                {item.label}
              </Text>
              {item.hint ? <Text variant="muted">{item.hint}</Text> : null}
            </View>
            {item.value === value && <Icon name="checkmark" color="primary" />}
          </Pressable>
        )}
      />
    </>
  )
}
