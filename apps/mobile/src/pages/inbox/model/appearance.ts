import type { AlertType } from '@dueday/domain'
import type { ColorToken } from '@dueday/tokens'
import type { IconName } from '@/shared/ui/icon'

/** Only money that is late or at risk gets a loud colour. */
export const ALERT_ICONS: Record<AlertType, { name: IconName; color?: ColorToken }> = {
  due_soon: { name: 'calendar' },
  trial_ending: { name: 'hourglass', color: 'warning' },
  over_budget: { name: 'trending-up', color: 'danger' },
  split_request: { name: 'people' },
  split_answered: { name: 'people' },
  split_ended: { name: 'person-remove' },
  share_changed: { name: 'swap-horizontal' },
  share_paid: { name: 'checkmark', color: 'success' },
  charge_failed: { name: 'card', color: 'danger' },
  charge_retry: { name: 'refresh', color: 'warning' },
  charge_success: { name: 'checkmark', color: 'success' },
  subscription_ended: { name: 'close' },
}
