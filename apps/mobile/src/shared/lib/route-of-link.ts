/** The server's links lead to `<address>/app/<route>`; on a phone the route stands alone. */
export function routeOfLink({ path }: { path: string }): string {
  return path.replace(/^(?:https?:\/\/[^/]+|dueday:\/\/?)?\/app(?:\/|(?=\?)|$)/, '/')
}
