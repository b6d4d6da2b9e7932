import { inTurn, isLedger, listOf, reviewReminders, type Ledger, type Replica } from '@dueday/sync'
import { AppState } from 'react-native'
import { personalDataOf } from '@/shared/store'
import { clearAll, setPending, showNow } from '../api/notifications'
import { createChannel, readPermission } from '../api/permission'
import { contentOf } from './content'
import { pauses, whileInSight } from './pauses'

const LEDGER = 'reminders'
/** More than this from one sync ring as one. */
const MAX_SHOWN_AT_ONCE = 3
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
    const pause = pauses()
    const result = await reviewReminders({
      data: personalDataOf(state),
      inbox: listOf(state.records, 'notification'),
      reminderHour: state.user.reminderHour,
      now: replica.now(),
      deviceNow: Date.now(),
      ledger,
      firstLoad,
      allowed,
      pause,
    })
    firstLoad = !state.loaded
    // Noted first: a crash may then cost an alert, which the inbox has, but never repeats one.
    ledger = result.ledger
    await replica.writeNote(LEDGER, ledger)

    const wanted = []
    for (const { id, ringsAt, alerts } of result.schedule) {
      wanted.push({ id, ringsAt, content: contentOf(alerts) })
      await pause()
    }
    const renew = wasAway
    wasAway = false
    await createChannel()
    await setPending(wanted, { untouchedIds: result.rungIds, renew })
    const news = result.showNow
    const groups = news.length > MAX_SHOWN_AT_ONCE ? [news] : news.map((alert) => [alert])
    for (const alerts of groups) await showNow(contentOf(alerts))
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
