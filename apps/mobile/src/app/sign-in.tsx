export { SignInScreen as default } from '@/pages/auth'
