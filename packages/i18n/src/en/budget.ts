export const budget = {
  bar: {
    title: 'Budget',
    label: 'Share of the budget that falls due this month',
    used: '{{projected}} of {{limit}}',
    left: '{{amount}} left',
    over: '{{amount}} over budget',
    categoryOver: '{{category}} is {{amount}} over its limit',
    uncounted: 'Not counted: {{amounts}}',
    unset: 'Set a budget',
    unsetHint: 'Get an alert when a month’s bills pass your limit',
  },
  editor: {
    title: 'Budget',
    total: 'Monthly limit',
    applies: 'Applies from {{month}} until you change it. Only your share of a split bill counts.',
    otherCurrency:
      'Your budget is in {{before}}, and your currency is now {{currency}}. Saving replaces it with limits in {{currency}}.',
    categories: 'Limits by category',
    noLimit: 'No limit',
    due: 'Due this month: {{amount}}',
    remove: 'Remove budget',
    removeTitle: 'Remove your budget?',
    removeMessage: 'Its limits and their alerts go. Your bills stay as they are.',
    removed: 'Budget removed',
    save: 'Save budget',
    saved: 'Budget saved',
  },
}
