export const budgetAlerts = {}
