import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useCategoryOptions } from '@/entities/category'
import { Chip } from '@/shared/ui/chip'
import type { IconName } from '@/shared/ui/icon'
import { Box } from '@/shared/ui/primitives'
import { Scroll } from '@/shared/ui/scroll'
import { SearchField } from '@/shared/ui/search-field'
import { SelectSheet, type Choice } from '@/shared/ui/select-sheet'
import { SORTS, STATUS_FILTERS, type ListView } from '../model/list-view'
import type { ListViewProps } from '../model/use-list-view'

export const ListControls = memo(function ListControls({ view, onChange }: ListViewProps) {
  const { t } = useTranslation('bills')
  const categories = useCategoryOptions()
  return (
    <Box className="gap-1.5">
      <Box className="px-4">
        <SearchField
          testID="search"
          label={t('list.search')}
          value={view.search}
          onChange={(search) => onChange({ search })}
        />
      </Box>
      <Scroll horizontal contentContainerClassName="gap-2 px-4">
        <ChoiceChip
          testID="sort"
          icon="swap-vertical"
          title={t('list.sortBy')}
          options={SORTS.map((value) => ({ value, label: t(`list.sort.${value}`) }))}
          value={view.sort}
          onChange={(sort) => onChange({ sort })}
        />
        <ChoiceChip<ListView['category']>
          testID="filter-category"
          title={t('list.category')}
          options={[{ value: 'all', label: t('list.allCategories') }, ...categories]}
          value={view.category}
          onChange={(category) => onChange({ category })}
        />
        <ChoiceChip<ListView['status']>
          testID="filter-status"
          title={t('list.status')}
          options={[
            { value: 'all', label: t('list.allStatuses') },
            ...STATUS_FILTERS.map((value) => ({ value, label: t(`status.${value}`) })),
          ]}
          value={view.status}
          onChange={(status) => onChange({ status })}
        />
      </Scroll>
    </Box>
  )
})

type ChipProps<Value> = Choice<Value> & { title: string; icon?: IconName; testID: string }

function ChoiceChip<Value extends string>({ icon, ...choice }: ChipProps<Value>) {
  const [open, setOpen] = useState(false)
  const chosen = choice.options.find(({ value }) => value === choice.value && value !== 'all')
  return (
    <>
      <Chip
        testID={choice.testID}
        icon={icon ?? (chosen ? 'checkmark' : 'chevron-down')}
        label={chosen?.label ?? choice.title}
        selected={chosen !== undefined && chosen !== choice.options[0]}
        onPress={() => setOpen(true)}
      />
      <SelectSheet {...choice} open={open} onClose={() => setOpen(false)} />
    </>
  )
}
