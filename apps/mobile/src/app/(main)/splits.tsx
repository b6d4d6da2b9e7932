export { SplitsScreen as default } from '@/pages/splits'
