import { inTurn, isLedger, listOf, reviewReminders, type Ledger, type Replica } from '@dueday/sync'
import { AppState } from 'react-native'
import { personalDataOf } from '@/shared/store'
import { clearAll, setPending, showNow } from '../api/notifications'
import { createChannel, readPermission } from '../api/permission'
import { contentOf } from './content'

const LEDGER = 'reminders'
/** More than this from one sync ring as one. */
const MAX_SHOWN_AT_ONCE = 3

const working = inTurn()

export const clearReminders = () => working(clearAll).catch(console.warn)

/** Keeps the phone's notifications in step with an account, until the returned function is called. */
export function keepReminders(replica: Replica): () => void {
  let ledger: Ledger | undefined
  let firstLoad = !replica.getState().loaded
  let timer: ReturnType<typeof setTimeout> | undefined
  let stopped = false

  async function review() {
    ledger ??= await replica.readNote(LEDGER, isLedger)
    const allowed = (await readPermission()) === 'granted'
    if (stopped) return
    const state = replica.getState()
    const result = reviewReminders({
      data: personalDataOf(state),
      inbox: listOf(state.records, 'notification'),
      reminderHour: state.user.reminderHour,
      now: replica.now(),
      deviceNow: Date.now(),
      ledger,
      firstLoad,
      allowed,
    })
    firstLoad = !state.loaded
    // Noted first: a crash may then cost an alert, which the inbox has, but never repeats one.
    ledger = result.ledger
    await replica.writeNote(LEDGER, ledger)

    await createChannel()
    const wanted = result.schedule.map((each) => ({ ...each, content: contentOf(each.alerts) }))
    await setPending(wanted, result.rungIds)
    const news = result.showNow
    const groups = news.length > MAX_SHOWN_AT_ONCE ? [news] : news.map((alert) => [alert])
    for (const alerts of groups) await showNow(contentOf(alerts))
  }

  // Behind a timer, so that a save is drawn before the planning starts.
  function requestReview() {
    clearTimeout(timer)
    timer = setTimeout(() => working(review).catch(console.warn))
  }

  let reviewed = replica.getState().records
  const unsubscribe = replica.subscribe(() => {
    const { records } = replica.getState()
    if (records !== reviewed) requestReview()
    reviewed = records
  })
  const appState = AppState.addEventListener('change', (status) => {
    if (status === 'active') requestReview()
  })
  requestReview()

  return () => {
    stopped = true
    clearTimeout(timer)
    unsubscribe()
    appState.remove()
  }
}
