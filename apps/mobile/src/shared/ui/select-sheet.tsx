import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'
import { OptionRow, type Option } from './option-row'
import { SearchField } from './search-field'
import { Sheet, type SheetProps } from './sheet'
import { Text } from './text'

export type { Option }

export type Choice<Value> = {
  options: readonly Option<Value>[]
  value: Value | null | undefined
  onChange: (value: Value) => void
  searchable?: boolean
  /** Lays short options out in a grid, so that all are in view. */
  columns?: number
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
  const { options, value, searchable, columns = 1, onChange, onClose } = props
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
        numColumns={columns}
        // With a search the height is fixed, so that the sheet does not jump while typing.
        className={searchable ? 'h-96 shrink grow-0' : 'shrink grow-0'}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(option) => String(option.value)}
        ListEmptyComponent={<Text className="py-6 text-center text-muted">{t('noMatches')}</Text>}
        renderItem={({ item }) => (
          <OptionRow
            option={item}
            chosen={item.value === value}
            inGrid={columns > 1}
            onPress={() => handleChoose(item)}
          />
        )}
      />
    </>
  )
}
