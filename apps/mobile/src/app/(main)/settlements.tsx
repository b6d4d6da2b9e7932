export { SettlementsScreen as default } from '@/pages/dashboard'
