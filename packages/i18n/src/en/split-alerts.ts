export const splitAlerts = {
  splitInvitation: {
    title: '{{owner}} invites you to split {{name}}',
    body: 'Your share would be {{share}} of {{amount}}. Accept or decline in Dueday.',
  },
  splitNudge: {
    title: '{{owner}} reminds you about {{name}}',
    body: '{{amount}} is still open. Mark it paid once you have settled up.',
  },
  shareDue: { title: 'Your share of {{name}} is due {{date}}', body: '{{amount}} to {{owner}}.' },
  splitAccepted: { title: '{{person}} joined {{name}}', body: 'Their share is {{share}}.' },
  splitDeclined: { title: '{{person}} declined {{name}}', body: 'Your share is now {{share}}.' },
  splitLeft: { title: '{{person}} left {{name}}', body: 'Your share is now {{share}}.' },
  splitMemberGone: { title: 'Someone left {{name}}', body: 'Your share is now {{share}}.' },
  shareChanged: {
    title: 'Your share of {{name}} changed',
    body: 'It is now {{share}} of {{amount}}.',
  },
  shareOnDateChanged: {
    title: '{{name}} came to {{amount}} on {{date}}',
    body: 'Your share of that date is {{share}}. Any difference is in your balance.',
  },
  splitRescheduled: {
    title: '{{name}} has new dates',
    body: 'Your share of {{share}} is next due {{date}}.',
  },
  splitDateSkipped: {
    title: '{{name}} is skipped on {{date}}',
    body: 'You owe nothing for that date.',
  },
  splitDateRestored: {
    title: '{{name}} is due {{date}} after all',
    body: 'Your share of that date is {{share}}.',
  },
  splitPaused: { title: '{{name}} is paused', body: 'No new shares fall due until it resumes.' },
  splitResumed: { title: '{{name}} has resumed', body: 'Your share is {{share}}.' },
  splitCancelled: { title: '{{name}} was cancelled', body: 'No new shares will fall due.' },
  splitEnded: {
    title: '{{owner}} ended the split of {{name}}',
    body: 'No new shares will fall due.',
  },
  splitEndedOwing: {
    title: '{{owner}} ended the split of {{name}}',
    body: 'No new shares will fall due. {{amount}} is still open.',
  },
  splitRemoved: {
    title: '{{owner}} removed you from {{name}}',
    body: 'No new shares will fall due for you.',
  },
  splitRemovedOwing: {
    title: '{{owner}} removed you from {{name}}',
    body: 'No new shares will fall due for you. {{amount}} is still open.',
  },
  splitWithdrawn: {
    title: '{{owner}} withdrew the invitation to {{name}}',
    body: 'You owe nothing for it.',
  },
  splitDeleted: { title: '{{name}} was deleted', body: 'Dueday no longer tracks this split.' },
  splitDeletedOwing: {
    title: '{{name}} was deleted',
    body: '{{amount}} of yours was still open. Dueday no longer tracks it.',
  },
  sharePaid: { title: '{{person}} paid {{amount}}', body: 'For {{name}}, due {{date}}.' },
  shareUnpaid: {
    title: '{{person}} marked {{amount}} as not paid',
    body: 'For {{name}}, due {{date}}.',
  },
  shareReceived: { title: '{{owner}} received {{amount}}', body: 'For {{name}}, due {{date}}.' },
  shareWaived: { title: '{{owner}} waived {{amount}}', body: 'For {{name}}, due {{date}}.' },
  balanceSettled: {
    title: '{{person}} marked {{amount}} as settled',
    body: 'That clears your balance for {{name}} in this currency.',
  },
  balanceWaived: {
    title: '{{owner}} waived {{amount}}',
    body: 'That clears your balance for {{name}} in this currency.',
  },
}
