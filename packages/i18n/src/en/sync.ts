export const sync = {
  errors: {
    timeout: 'The server took too long to answer. Try again.',
    unreachable: 'Dueday can’t reach its server. Check your connection and try again.',
    unexpected_answer: 'The server ran into a problem. Try again in a moment.',
  },
  cannotSave: 'This device has no room to save that. Free some space and try again.',
  expenseGone: 'This bill has been deleted, so it can’t be changed.',
  tooManyExpenses: 'An account holds up to {{max, number}} bills. Delete one to add another.',
  offline: "You're offline",
  notSyncing: 'Can’t sync right now',
  waiting_one: '{{count}} edit waiting',
  waiting_other: '{{count}} edits waiting',
  retry: 'Retry',
  dismiss: 'Dismiss',
  review: 'Review',
  trouble: {
    full: 'This device is out of room, so some bills will only show online.',
    damaged:
      'Some data saved on this device was damaged. It comes back from your account once you’re online.',
    editDamaged:
      'An edit saved on this device was damaged and couldn’t be sent. Check your latest changes.',
  },
  refused: {
    banner_one: '{{count}} edit wasn’t saved',
    banner_other: '{{count}} edits weren’t saved',
    title: 'Edits that weren’t saved',
    create: 'Adding “{{name}}”',
    change: 'Changing “{{name}}”',
    mark: 'Marking a due date of “{{name}}”',
    delete: 'Deleting “{{name}}”',
    read: 'Marking alerts as read',
    retry: 'Try again',
    discard: 'Discard',
  },
  reminders: {
    channel: 'Reminders',
    merged_one: '{{count}} reminder',
    merged_other: '{{count}} reminders',
    andMore: 'and {{count}} more',
    openAppTitle: 'Open Dueday to keep your reminders coming',
    openAppBody: 'More bills are coming up, and this is the last reminder set on this phone.',
  },
}
