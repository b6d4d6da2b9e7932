import { describeAlert } from '@dueday/i18n'
import i18next, { t } from 'i18next'
import { LOCALE } from '@/shared/config/device'
import type { OpenedAlert } from './types'

const LISTED_ALERTS = 4

type Alert = OpenedAlert & { message: string }

export type Content = { title: string; body: string; data: { alert?: OpenedAlert } }

/** The words of a notification for one alert, for several, or for none: the plea to open the app. */
export function contentOf(alerts: Alert[]): Content {
  const [first] = alerts
  if (!first) {
    return {
      title: t('sync:reminders.openAppTitle'),
      body: t('sync:reminders.openAppBody'),
      data: {},
    }
  }
  if (alerts.length === 1) {
    const { type, topic, refId, params } = first
    return {
      ...describeAlert(i18next, first, LOCALE),
      data: { alert: { type, topic, refId, params } },
    }
  }
  const lines = alerts
    .slice(0, LISTED_ALERTS)
    .map((alert) => describeAlert(i18next, alert, LOCALE).title)
  const unlisted = alerts.length - lines.length
  if (unlisted > 0) lines.push(t('sync:reminders.andMore', { count: unlisted }))
  return {
    title: t('sync:reminders.merged', { count: alerts.length }),
    body: lines.join('\n'),
    data: {},
  }
}
