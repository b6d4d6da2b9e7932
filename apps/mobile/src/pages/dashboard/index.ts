export { DashboardScreen } from './ui/dashboard-screen'
export { SettlementsScreen } from './ui/settlements-screen'
