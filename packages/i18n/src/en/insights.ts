export const insights = {
  title: 'Insights',
  perMonth: 'Your bills cost, on average per month',
  budget: { title: 'Budget', hint: 'Set monthly limits and follow them' },
  months: {
    title: 'Last 12 months',
    hint: 'Your share of what fell due, paid or not',
    summary: 'Bar chart of 12 months. The highest is {{month}}, at {{amount}}.',
    earlier: 'Earlier months',
    current: 'This month, {{amount}}',
    show: 'Show the amounts',
    hide: 'Hide the amounts',
  },
  categories: {
    title: 'By category',
    hint: 'Your share of each bill and trial, spread over a month',
    summary: 'Pie chart of monthly cost by category. The amounts are listed below it.',
    percent: '{{percent}}%',
    underOnePercent: 'Under 1%',
  },
  foreign: {
    title: 'Other currencies',
    hint: 'Not converted, and not counted in the {{currency}} figures',
    perMonth: '{{currency}} per month',
    more: 'Show more',
  },
  empty: {
    title: 'Nothing to chart yet',
    message:
      'Add a bill in {{currency}} to see where your money goes, or change your default currency in Settings.',
    action: 'Add a bill',
  },
  chartFailed: 'The chart could not be loaded. Reload the page when you are online.',
}
