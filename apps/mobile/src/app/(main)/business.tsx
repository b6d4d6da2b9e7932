export { BusinessScreen as default } from '@/pages/business'
