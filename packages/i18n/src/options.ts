import type { InitOptions } from 'i18next'
import { account } from './en/account'
import { alerts } from './en/alerts'
import { attachments } from './en/attachments'
import { billing } from './en/billing'
import { billingAlerts } from './en/billing-alerts'
import { bills } from './en/bills'
import { budgetAlerts } from './en/budget-alerts'
import { common } from './en/common'
import { insights } from './en/insights'
import { mail } from './en/mail'
import { splitAlerts } from './en/split-alerts'
import { splits } from './en/splits'
import { budget } from './en/budget'
import { deletion } from './en/deletion'
import { payer } from './en/payer'
import { sync } from './en/sync'
import { validation } from './en/validation'

export const en = {
  account,
  alerts: { ...alerts, ...billingAlerts, ...budgetAlerts, ...splitAlerts },
  attachments,
  billing,
  bills,
  common,
  insights,
  mail,
  splits,
  budget,
  deletion,
  payer,
  sync,
  validation,
}

export const i18nOptions = {
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // Texts go into native text views and plain-text mail, never into HTML.
  interpolation: { escapeValue: false },
} satisfies InitOptions

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: typeof en
  }
}
