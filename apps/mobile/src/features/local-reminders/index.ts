export { useReminderPermission } from './model/use-reminder-permission'
export { LocalReminders } from './ui/local-reminders'
