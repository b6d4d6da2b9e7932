import { budgetJob } from '../jobs/budgets'
import { budgetFeed, eraseBudgets } from '../service/budgets/budgets'
import { followSpending } from '../service/budgets/watch'
import { budgetRoutes } from '../transport/routes/budgets'
import type { Feature } from './feature'

export const budgets: Feature = {
  routes: [budgetRoutes],
  jobs: [budgetJob],
  hooks: { recordsChanged: followSpending, erase: eraseBudgets },
  feeds: { budget: budgetFeed },
}
