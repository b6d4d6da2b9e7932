export const splits = {
  problems: {
    percent: 'Enter a percentage from 0 to 100, with at most two decimals',
    share: 'Enter this person’s share',
    total: 'Shares must total {{total}}',
    sameAddress: 'This address is already in the split',
    ownerMissing: 'The owner must be among the members',
    nobodyElse: 'Add at least one other person',
    tooManyPeople: 'A split holds at most {{max}} people',
    runningPeriod: 'That date was shared with someone who has gone, so it can’t be divided again',
    otherExpense: 'A split can’t move to another expense',
    notAMember: 'Nobody with this address has a share here',
    notADueDate: 'This split has no share for them on that date',
  },
  mail: {
    subject: '{{owner}} invites you to split {{name}}',
    text: '{{owner}} ({{ownerEmail}}) wants to share the cost of {{name}} with you. Your share would be {{share}} of {{amount}}.\n\nAccept or decline here: {{link}}\n\nThe link works once. If you don’t know the sender, ignore this mail.',
  },
}
