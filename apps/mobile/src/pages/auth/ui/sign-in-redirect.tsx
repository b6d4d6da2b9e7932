import { Redirect, useUnstableGlobalHref } from 'expo-router'
import { useState } from 'react'
import { routeOfLink } from '@/shared/lib/route-of-link'

/** Sends a signed-out person to Sign in, which afterwards leads back to the link they opened. */
export function SignInRedirect({ keepLink }: { keepLink: boolean }) {
  const [link] = useState(routeOfLink({ path: useUnstableGlobalHref() }))
  const params = keepLink && link !== '/' ? { next: link } : {}
  return <Redirect href={{ pathname: '/sign-in', params }} />
}
