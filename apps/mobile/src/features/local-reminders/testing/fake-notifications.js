// Stands in for expo-notifications, and keeps and refuses what its Swift and Kotlin would.
const GRANTED = { status: 'granted', granted: true, canAskAgain: true }

const system = {
  permission: GRANTED,
  /** What the user says to the prompt. */
  answer: GRANTED,
  prompts: 0,
  /** What the library lists. */
  pending: new Map(),
  /** The ids that will really ring. A force stop on Android empties this alone. */
  armed: new Set(),
  shown: [],
  channels: new Map(),
  tapped: null,
}

function schedule(request) {
  const { identifier, trigger } = request
  if (trigger.date < Date.now() + 1000) throw new Error('iOS refuses a moment that has passed')
  if (system.pending.size === 64 && !system.pending.has(identifier)) {
    throw new Error('iOS would drop this notification')
  }
  system.pending.set(identifier, request)
  system.armed.add(identifier)
}

module.exports = {
  system,
  GRANTED,
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => {},
  getNotificationChannelAsync: async (id) => system.channels.get(id) ?? null,
  // What the user has set on a channel stands.
  setNotificationChannelAsync: async (id, channel) =>
    void system.channels.set(id, system.channels.get(id) ?? channel),
  getPermissionsAsync: async () => system.permission,
  async requestPermissionsAsync() {
    system.prompts += 1
    return (system.permission = system.answer)
  },
  getAllScheduledNotificationsAsync: async () => [...system.pending.values()],
  scheduleNotificationAsync: async (request) =>
    request.trigger?.date ? schedule(request) : void system.shown.push(request),
  cancelScheduledNotificationAsync: async (id) => void system.pending.delete(id),
  cancelAllScheduledNotificationsAsync: async () => system.pending.clear(),
  dismissAllNotificationsAsync: async () => void system.shown.splice(0),
  useLastNotificationResponse: () => system.tapped,
  clearLastNotificationResponse: () => (system.tapped = null),
}
