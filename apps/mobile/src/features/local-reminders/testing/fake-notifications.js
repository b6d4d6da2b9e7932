// Stands in for expo-notifications, and keeps what the system would.
const system = {
  permission: { granted: true, canAskAgain: true },
  pending: new Map(),
  shown: [],
  channels: new Map(),
  tapped: null,
}

module.exports = {
  system,
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => {},
  setNotificationChannelAsync: async (id, channel) => void system.channels.set(id, channel),
  getPermissionsAsync: async () => system.permission,
  requestPermissionsAsync: async () => (system.permission = { granted: true, canAskAgain: true }),
  getAllScheduledNotificationsAsync: async () => [...system.pending.values()],
  async scheduleNotificationAsync(request) {
    if (!request.trigger?.date) system.shown.push(request)
    else if (system.pending.size === 64) throw new Error('iOS would drop this notification')
    else system.pending.set(request.identifier, request)
  },
  cancelScheduledNotificationAsync: async (id) => void system.pending.delete(id),
  cancelAllScheduledNotificationsAsync: async () => system.pending.clear(),
  dismissAllNotificationsAsync: async () => void system.shown.splice(0),
  useLastNotificationResponse: () => system.tapped,
  clearLastNotificationResponse: () => (system.tapped = null),
}
