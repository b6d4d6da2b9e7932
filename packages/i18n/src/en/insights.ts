export const insights = {
  title: 'Insights',
  perMonth: 'Your bills cost, on average per month',
  months: {
    title: 'Last 12 months',
    hint: 'Your share of what fell due, paid or not. Tap a bar for its amount.',
    summary: 'Bar chart of 12 months. The highest is {{month}}, at {{amount}}.',
    more: '{{amount}} more than in {{month}}',
    less: '{{amount}} less than in {{month}}',
    same: 'The same as in {{month}}',
    first: 'The first of these 12 months',
    show: 'List the months',
    hide: 'Hide the list',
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
}
