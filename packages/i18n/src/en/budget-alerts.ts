const exceeded = '{{projected}} falls due in {{month}}, and your limit is {{limit}}.'
const spent = 'You have paid {{paid}} for {{month}}, and your limit is {{limit}}.'

export const budgetAlerts = {
  budgetExceeded: { title: '{{month}} is over budget', body: exceeded },
  budgetSpent: { title: 'Your {{month}} budget is used up', body: spent },
  categoryBudgetExceeded: {
    title: '$t(bills:category.{{scope}}) is over budget',
    body: exceeded,
  },
  categoryBudgetSpent: {
    title: 'Your $t(bills:category.{{scope}}) budget is used up',
    body: spent,
  },
}
