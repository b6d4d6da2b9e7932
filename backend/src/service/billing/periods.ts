import { addDays, DAY_MS } from '@dueday/dates'
import { periodDate } from '@dueday/domain'
import { Temporal } from 'temporal-polyfill'
import type { Anchor, Price } from '../../repository/tables/billing'
import { instantAt } from '../zones'

function instantOf(date: string, { anchorTime, anchorZone }: Omit<Anchor, 'anchorAt'>): number {
  const midnight = instantAt(date, 0, anchorZone)
  // Only a day with a clock change needs the zone's rules, which are slow to ask.
  return instantAt(addDays(date, 1), 0, anchorZone) - midnight === DAY_MS
    ? midnight + Date.parse(`1970-01-01T${anchorTime}Z`)
    : Temporal.ZonedDateTime.from(`${date}T${anchorTime}[${anchorZone}]`).epochMilliseconds
}

/** The anchor `days` calendar days after an instant, at the same local time. */
export function anchorAfter(instant: number, days: number, anchorZone: string): Anchor {
  const local = Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(anchorZone)
  const anchor = {
    anchorDate: addDays(local.toPlainDate().toString(), days),
    anchorTime: local.toPlainTime().toString({ smallestUnit: 'millisecond' }),
    anchorZone,
  }
  return { ...anchor, anchorAt: days === 0 ? instant : instantOf(anchor.anchorDate, anchor) }
}

/** A period ends as the next one begins. */
export function periodEnd(subscription: Anchor & Pick<Price, 'interval'>, period: number): number {
  return instantOf(periodDate(subscription, period + 1), subscription)
}
