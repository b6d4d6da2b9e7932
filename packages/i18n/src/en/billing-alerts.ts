export const billingAlerts = {
  renewalDue: {
    title: '{{name}} renews {{date}}',
    body: '{{business}} will charge {{amount}} to your card.',
  },
  chargeSucceeded: {
    title: '{{name}} is paid',
    body: '{{business}} charged {{amount}} to your card.',
  },
  paidElsewhere: {
    title: '{{name}} is paid',
    body: '{{business}} marked {{amount}} as paid another way. Your card will not be charged for it.',
  },
  chargeDeclined: {
    title: 'Payment for {{name}} failed',
    body: 'Your card was declined for {{amount}}. The next try is on {{date}}, or you can update your card now.',
  },
  lastChargeDeclined: {
    title: 'Payment for {{name}} failed',
    body: 'Your card was declined for {{amount}} and your subscription has ended. There will be no more tries.',
  },
  chargeRetry: {
    title: '{{name}} will be tried again {{date}}',
    body: '{{business}} will try to charge {{amount}} to your card. Check that it can pay, or update it.',
  },
  cancelledByProvider: {
    title: '{{name}} was cancelled',
    body: '{{business}} ended your subscription. You will not be charged again.',
  },
  customerFailed: {
    title: 'A subscription to {{name}} has ended',
    body: 'Every retry of the {{amount}} payment was declined.',
  },
  customerCancelled: {
    title: 'A subscription to {{name}} has ended',
    body: 'The customer cancelled it.',
  },
}
