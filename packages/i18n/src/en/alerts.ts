export const alerts = {
  billDue: { title: '{{name}} is due {{date}}', body: '{{amount}} to pay.' },
  billPaysItself: {
    title: '{{name}} is due {{date}}',
    body: '{{amount}} will be paid automatically.',
  },
  trialEnding: {
    title: '{{name}} trial ends {{date}}',
    body: 'Cancel by then if you don’t want to pay {{amount}}.',
  },
  unknown: { title: 'News from Dueday', body: 'Update the app to read this alert.' },
}
