// A worker whose clock stands at NOW, and whose gateway answers only after the signal to stop.
import { once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import { serve } from '../serve'
import { loadSettings } from '../settings'

const signalled = once(process, 'SIGTERM')

await serve(loadSettings(), {
  role: 'worker',
  adapt: ({ billing }) => ({
    clock: { now: () => Date.parse(String(process.env.NOW)) },
    billing: {
      ...billing,
      async charge(request) {
        console.log(`Charging ${request.key}`)
        await signalled
        // Long enough for a process that did not wait to have closed its database.
        await sleep(200)
        return billing.charge(request)
      },
    },
  }),
})
