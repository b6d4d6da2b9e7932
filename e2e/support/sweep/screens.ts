export type Role = 'household' | 'studio' | 'newcomer' | 'new business' | 'visitor'

/**
 * Who opens which path, and the further scenes there. `:name` is one of `prepareRecords`' ids.
 * A scene is the testIDs to tap in turn; one that ends in `-` takes the first with that beginning,
 * and `testID=text` types.
 */
export type Visit = [role: Role, path: string, ...scenes: string[]]

export const NOWHERE = '/nowhere'

/** Every route of the app, by its file in `src/app`. A test fails when one is missing. */
export const SCREENS: Record<string, Visit[]> = {
  'sign-in': [['visitor', '/sign-in', 'submit', 'email=visitor@standin.test use-code']],
  'sign-up': [['visitor', '/sign-up', 'submit']],
  '+not-found': [['newcomer', NOWHERE]],
  index: [
    ['household', '/'],
    ['newcomer', '/', 'verify'],
  ],
  expenses: [
    ['household', '/expenses', 'sort', 'filter-category'],
    ['newcomer', '/expenses'],
  ],
  insights: [
    ['household', '/insights', 'toggle-amounts'],
    ['newcomer', '/insights'],
  ],
  settings: [
    [
      'household',
      '/settings',
      'profile',
      'reminder-time',
      'default-currency',
      'change-password',
      'sign-out',
      'delete-my-data',
    ],
  ],
  budget: [['household', '/budget']],
  inbox: [
    ['household', '/inbox'],
    ['newcomer', '/inbox'],
  ],
  'expense/new': [['newcomer', '/expense/new', 'cycle', 'reminder', 'save']],
  'expense/[id]/index': [
    ['household', '/expense/:sharedBill', 'due-', 'delete'],
    ['household', '/expense/:overdueBill'],
    ['household', '/expense/:pausedBill'],
  ],
  'expense/[id]/edit': [['household', '/expense/:sharedBill/edit', 'amount=9999999999.99']],
  'expense/[id]/split': [
    ['household', '/expense/:sharedBill/split', 'method-percent', 'method-fixed weight-1=1'],
    ['household', '/expense/:overdueBill/split'],
  ],
  'attachment/[id]': [['household', '/attachment/:attachment']],
  splits: [
    ['household', '/splits', 'balance-lodger@standin.test'],
    ['newcomer', '/splits'],
  ],
  'split/[id]': [
    [
      'household',
      '/split/:ownSplit',
      'person-lodger@standin.test',
      'share-lodger@standin.test',
      'end-split',
    ],
    ['household', '/split/:joinedSplit'],
  ],
  'join/[id]': [
    ['household', '/join/:invitation', 'decline'],
    ['newcomer', '/join/:invitation'],
  ],
  subscriptions: [
    ['household', '/subscriptions'],
    ['newcomer', '/subscriptions'],
  ],
  'subscription/[id]': [
    ['household', '/subscription/:activeSubscription', 'cancel-subscription'],
    ['household', '/subscription/:declinedSubscription'],
  ],
  'subscribe/[planId]': [['newcomer', '/subscribe/:plan']],
  checkout: [['newcomer', '/checkout?planId=:plan']],
  business: [['newcomer', '/business']],
  dashboard: [
    ['studio', '/dashboard'],
    ['new business', '/dashboard'],
  ],
  settlements: [
    ['studio', '/settlements'],
    ['new business', '/settlements'],
  ],
  plans: [
    ['studio', '/plans'],
    ['new business', '/plans'],
  ],
  'plan/new': [['new business', '/plan/new', 'plan-interval', 'save-plan']],
  'plan/[id]': [
    ['studio', '/plan/:plan', 'archive-plan'],
    ['studio', '/plan/:archivedPlan'],
  ],
  customers: [
    ['studio', '/customers'],
    ['new business', '/customers'],
  ],
  'customer/[id]': [
    ['studio', '/customer/:declinedSubscription', 'paid-elsewhere', 'cancel-customer'],
  ],
}
