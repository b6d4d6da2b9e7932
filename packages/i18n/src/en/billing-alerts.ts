export const billingAlerts = {}
