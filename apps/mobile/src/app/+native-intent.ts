export { routeOfLink as redirectSystemPath } from '@/shared/lib/route-of-link'
