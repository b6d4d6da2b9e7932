export const TABS_BY_MODE = {
  personal: {
    add: { label: 'addExpense', href: '/expense/new' },
    tabs: [
      { route: 'index', label: 'home', icon: 'home' },
      { route: 'expenses', label: 'expenses', icon: 'receipt' },
      { route: 'insights', label: 'insights', icon: 'pie-chart' },
      { route: 'settings', label: 'settings', icon: 'settings' },
    ],
  },
  provider: {
    add: { label: 'addPlan', href: '/plan/new' },
    tabs: [
      { route: 'dashboard', label: 'dashboard', icon: 'stats-chart' },
      { route: 'plans', label: 'plans', icon: 'pricetags' },
      { route: 'customers', label: 'customers', icon: 'people' },
      { route: 'settings', label: 'settings', icon: 'settings' },
    ],
  },
} as const

export type Mode = keyof typeof TABS_BY_MODE
export type Tab = (typeof TABS_BY_MODE)[Mode]['tabs'][number]
