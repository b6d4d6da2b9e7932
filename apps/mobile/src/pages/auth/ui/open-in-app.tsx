/** Only a browser has an app to offer. */
export const OpenInApp = (_: { route: string }) => null
