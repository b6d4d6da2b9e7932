export const mail = {
  code: {
    subject: 'Your Dueday code',
    text: 'Your Dueday code is {{code}}.\n\nIt works once, for {{minutes}} minutes. If you did not ask for it, ignore this mail.',
  },
  openApp: 'Open Dueday:',
}
