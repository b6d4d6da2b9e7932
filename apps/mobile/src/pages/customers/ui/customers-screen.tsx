import { SUBSCRIPTION_STATES } from '@dueday/domain'
import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CustomerRow, useCustomers } from '@/entities/provider'
import { useDebounced } from '@/shared/lib/use-debounced'
import { Button } from '@/shared/ui/button'
import { Chip } from '@/shared/ui/chip'
import { EmptyState } from '@/shared/ui/empty-state'
import { PagedList } from '@/shared/ui/paged-list'
import { Box } from '@/shared/ui/primitives'
import { Scroll } from '@/shared/ui/scroll'
import { SearchField } from '@/shared/ui/search-field'
import { TabScreen } from '@/shared/ui/tab-screen'

const TYPING_PAUSE_MS = 250

export function CustomersScreen() {
  const { t } = useTranslation(['billing', 'common'])
  const params = useLocalSearchParams()
  const state = SUBSCRIPTION_STATES.find((known) => known === params.state)
  const [typed, setTyped] = useState('')
  const search = useDebounced(typed.trim(), TYPING_PAUSE_MS) || undefined
  const query = useCustomers({ state, search })

  function handleClear() {
    setTyped('')
    router.setParams({ state: undefined })
  }

  const empty =
    state || search ? (
      <EmptyState testID="no-customer-match" icon="search" title={t('customers.noMatch')}>
        <Button variant="secondary" label={t('customers.clear')} onPress={handleClear} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="people-outline"
        title={t('customers.emptyTitle')}
        message={t('customers.emptyMessage')}
      >
        <Button label={t('customers.toPlans')} onPress={() => router.navigate('/plans')} />
      </EmptyState>
    )

  return (
    <TabScreen testID="customers-screen" title={t('common:tabs.customers')} scroll={false}>
      <Box className="px-4">
        <SearchField
          testID="customer-search"
          label={t('customers.search')}
          value={typed}
          onChange={setTyped}
        />
      </Box>
      <Box className="py-1.5">
        <Scroll horizontal contentContainerClassName="gap-2 px-4">
          {[undefined, ...SUBSCRIPTION_STATES].map((choice) => (
            <Chip
              key={choice ?? 'all'}
              testID={`state-${choice ?? 'all'}`}
              label={choice ? t(`state.${choice}`) : t('customers.all')}
              selected={choice === state}
              onPress={() => router.setParams({ state: choice })}
            />
          ))}
        </Scroll>
      </Box>
      <PagedList query={query} renderRow={(one) => <CustomerRow customer={one} />} empty={empty} />
    </TabScreen>
  )
}
