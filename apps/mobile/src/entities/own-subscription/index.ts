export * from './api/commands'
export { accessEnd, nextText } from './model/texts'
export { PlanHeader } from './ui/plan-header'
export { StandingBadge } from './ui/standing-badge'
