export { SignInScreen, SignUpScreen } from './ui/auth-screen'
export { SignInRedirect } from './ui/sign-in-redirect'
