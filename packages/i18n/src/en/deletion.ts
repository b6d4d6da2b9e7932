export const deletion = {
  action: 'Delete my data',
  confirm: {
    title: 'Delete all your data?',
    message: 'This starts at once and can’t be undone.',
    content: 'Your bills, budgets, attachments and alerts are deleted.',
    splits: 'Your splits are deleted, and you leave other people’s.',
    subscriptions: 'Subscriptions that you pay or collect are cancelled.',
    account: 'You are signed out everywhere. Your account is deleted within 30 days.',
    settlements: 'Records of settled payments are kept, without your name or address.',
    keep: 'Keep my data',
  },
  pending: {
    title: 'Account deletion is pending',
    message:
      'Your data was deleted on {{date}}, and the account itself goes within 30 days of that. Until then nothing can be saved. Afterwards you can sign up again with this address.',
  },
}
