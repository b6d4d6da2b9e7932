export { DashboardScreen as default } from '@/pages/dashboard'
