/** `next` comes from the address bar, so only a route of this app is followed. */
export function returnRoute(next: unknown): string {
  return typeof next === 'string' && /^\/(?![/\\]|sign-(in|up))\S*$/.test(next) ? next : '/'
}

export const isInvitation = (route: string) => /^\/(join|subscribe)\//.test(route)
