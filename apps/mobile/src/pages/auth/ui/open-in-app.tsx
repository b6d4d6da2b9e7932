/** Only a browser has an app to offer. */
export const OpenInApp = (_props: { route: string }) => null
