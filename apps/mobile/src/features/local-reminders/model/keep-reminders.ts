import { inTurn, isLedger, listOf, reviewReminders, type Ledger, type Replica } from '@dueday/sync'
import { AppState } from 'react-native'
import { personalDataOf } from '@/shared/store'
import { clearAll } from '../api/notifications'
import { readPermission } from '../api/permission'
import { carryOut } from './carry-out'
import { pauses, whileInSight } from './pauses'

const LEDGER = 'reminders'
/** Lets a save be drawn first, and a run of taps share one review. */
export const REVIEW_DELAY_MS = 300

const working = inTurn()

export const clearReminders = () => working(clearAll).catch(console.warn)

/** Keeps the phone's notifications in step with an account, until the returned function is called. */
export function keepReminders(replica: Replica): () => void {
  let ledger: Ledger | undefined
  let firstLoad = !replica.getState().loaded
  let isRequested = false
  let wasAway = true
  let stopped = false

  async function review() {
    isRequested = false
    ledger ??= await replica.readNote(LEDGER, isLedger)
    const allowed = (await readPermission()) === 'granted'
    if (stopped) return
    const state = replica.getState()
    const result = await reviewReminders({
      data: personalDataOf(state),
      inbox: listOf(state.records, 'notification'),
      reminderHour: state.user.reminderHour,
      now: replica.now(),
      deviceNow: Date.now(),
      ledger,
      firstLoad,
      allowed,
      pause: pauses(),
    })
    firstLoad = !state.loaded
    // Noted first: a crash may then cost an alert, which the inbox has, but never repeats one.
    ledger = result.ledger
    await replica.writeNote(LEDGER, ledger)

    const renew = wasAway
    wasAway = false
    await carryOut(result, renew)
  }

  async function requestReview() {
    if (isRequested) return
    isRequested = true
    await whileInSight(REVIEW_DELAY_MS)
    await working(review).catch(console.warn)
  }

  let reviewed = replica.getState().records
  const unsubscribe = replica.subscribe(() => {
    const { records } = replica.getState()
    if (records !== reviewed) void requestReview()
    reviewed = records
  })
  const appState = AppState.addEventListener('change', (status) => {
    if (status !== 'active') return
    wasAway = true
    void requestReview()
  })
  void requestReview()

  return () => {
    stopped = true
    unsubscribe()
    appState.remove()
  }
}
