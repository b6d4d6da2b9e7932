import type { Entry } from '@dueday/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { money } from '@/shared/lib/money'
import { Row } from '@/shared/ui/row'
import { entryHref } from '../model/entry'

type Props = {
  entry: Pick<Entry, 'source' | 'refId' | 'name' | 'amountMinor' | 'currency'>
  leading?: ReactNode
  subtitle: ReactNode
  action?: ReactNode
}

/** A bill, a share or a subscription. It leads to that record's own screen. */
export function EntryRow({ entry, ...parts }: Props) {
  return (
    <Row
      testID={`entry-${entry.refId}`}
      title={entry.name}
      value={money.format(entry.amountMinor, entry.currency)}
      onPress={() => router.push(entryHref(entry))}
      {...parts}
    />
  )
}
