export { alertHref } from './model/alert-href'
