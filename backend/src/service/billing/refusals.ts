import { conflict } from '../refusal'

const REFUSALS = {
  no_business_profile: 'Set up your business profile first.',
  plan_locked:
    'Amount, currency and interval are locked while a plan has subscribers. Create a new plan and archive this one.',
  plan_archived: 'This plan takes no new subscribers.',
  plan_changed: 'The plan’s terms have changed. Open its link again to see them.',
  already_subscribed: 'You already subscribe to this plan.',
  subscription_ended: 'This subscription has ended. Subscribe again from the plan’s link.',
  checkout_expired: 'This checkout has expired. Go back to Dueday and start again.',
  charge_pending: 'A charge is still waiting for the bank’s answer. Try again in a few minutes.',
  not_past_due: 'This subscription has no payment past due.',
  retried_today: 'You can retry once in 24 hours. To pay now, update your card.',
}

export const refusal = (code: keyof typeof REFUSALS) => conflict(code, REFUSALS[code])
