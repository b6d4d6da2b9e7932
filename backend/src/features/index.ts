import { accounts } from './accounts'
import { alerts } from './alerts'
import { attachments } from './attachments'
import { billing } from './billing'
import { budgets } from './budgets'
import { deletion } from './deletion'
import { expenses } from './expenses'
import type { Feature } from './feature'
import { splits } from './splits'

export const features: Feature[] = [
  accounts,
  billing,
  splits,
  attachments,
  expenses,
  budgets,
  deletion,
  alerts,
]

export const allRoutes = features.flatMap(({ routes = [] }) => routes)
export const allJobs = features.flatMap(({ jobs = [] }) => jobs)
