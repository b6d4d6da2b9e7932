export const ALERT_TYPES = [
  'due_soon',
  'trial_ending',
  'over_budget',
  'split_request',
  'split_answered',
  'split_ended',
  'share_changed',
  'share_paid',
  'charge_failed',
  'charge_retry',
  'charge_success',
  'subscription_ended',
] as const
export type AlertType = (typeof ALERT_TYPES)[number]

/** What `refId` names. A `customer` is a subscription as its provider sees it. */
export const ALERT_TOPICS = ['expense', 'split', 'budget', 'subscription', 'customer'] as const
export type AlertTopic = (typeof ALERT_TOPICS)[number]

export const DEFAULT_REMINDER_HOUR = 9

export interface AlertSubject {
  topic: AlertTopic
  refId: string
  /** Names the wording in the `alerts` texts. */
  message: string
  params: Record<string, string | number>
}

export interface Alert extends AlertSubject {
  type: AlertType
  /** Names the occasion, the same on the phone and the server. No key is alerted twice. */
  key: string
  /** What the rule of one alert a day counts by, where that is finer than `refId`. */
  item?: string
}

/** Alerts of one user and one local day that have the same slot go out as one. */
export function alertSlot({ type, refId, item }: Alert): string {
  return `${type}:${item ?? refId}`
}
