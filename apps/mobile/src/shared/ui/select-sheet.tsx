import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'
import { foldText } from '@/shared/lib/fold-text'
import { useIsCramped } from '@/shared/lib/use-is-cramped'
import { OptionRow, type Option } from './option-row'
import { Scroll } from './scroll'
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
  columns?: 3
}

type Props<Value> = Choice<Value> & Pick<SheetProps, 'open' | 'onClose' | 'title' | 'testID'>

/** Each option has the testID `option-<value>`. */
export function SelectSheet<Value extends string | number>(props: Props<Value>) {
  const { open, onClose, title, testID } = props
  return (
    <Sheet {...{ open, onClose, title }} scroll={false} testID={testID && `${testID}-sheet`}>
      {props.searchable ? <SearchableOptions {...props} /> : <Options {...props} />}
    </Sheet>
  )
}

function optionRow<Value extends string | number>(
  props: Props<Value>,
  option: Option<Value>,
  columns: 1 | 3 = 1,
) {
  function handleChoose() {
    props.onClose()
    props.onChange(option.value)
  }
  return (
    <OptionRow
      key={option.value}
      {...{ option, columns }}
      chosen={option.value === props.value}
      onPress={handleChoose}
    />
  )
}

function Options<Value extends string | number>(props: Props<Value>) {
  const columns = useIsCramped() ? 1 : props.columns
  return (
    <Scroll className="shrink grow-0" contentContainerClassName="flex-row flex-wrap">
      {props.options.map((option) => optionRow(props, option, columns))}
    </Scroll>
  )
}

function SearchableOptions<Value extends string | number>(props: Props<Value>) {
  const { t } = useTranslation('common')
  const [search, setSearch] = useState('')
  const wanted = foldText(search.trim())
  const matches = props.options.filter(
    (option) => !wanted || foldText(`${option.label} ${option.hint ?? ''}`).includes(wanted),
  )
  return (
    <>
      <SearchField testID="option-search" value={search} onChange={setSearch} />
      <FlatList
        data={matches}
        // The height is fixed, so that the sheet does not jump while typing.
        className="h-96 shrink grow-0"
        keyboardShouldPersistTaps="handled"
        keyExtractor={(option) => String(option.value)}
        ListEmptyComponent={<Text className="py-6 text-center text-muted">{t('noMatches')}</Text>}
        renderItem={({ item }) => optionRow(props, item)}
      />
    </>
  )
}
