export const splitAlerts = {}
