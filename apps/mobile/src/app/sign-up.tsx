export { SignUpScreen as default } from '@/pages/auth'
