import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { DAY_MS } from '@dueday/dates'
import { changesFor, type Changes } from '../input/changes'
import { readRoutes, type Route } from '../input/contract'
import { createJudge, PRIVATE_MARK } from '../input/judge'
import { furnishAccount, snapshot } from '../input/records'
import { fieldsOf, validValue, withValue } from '../input/requests'
import { account } from '../support/http'
import { startInstallation } from '../support/installation'
import type { Run, Scenario } from '../support/scenario'
import { settle } from '../support/settle'

/** A plan's id is its invitation, so anyone who holds it is shown the offer. */
const SHARED_BY_ID = '/plans/{id}/offer'

async function sendBadInput(run: Run) {
  const site = await startInstallation(run)
  // The short form runs on shared machines, where only a gross delay means anything.
  const judge = createJudge(site, run.short ? 3000 : 500)
  const host = await account(site, 'host@faults.test', 'signup')
  const other = await furnishAccount(site, host, PRIVATE_MARK)
  const before = await snapshot(other.owner)
  let caller = await furnishAccount(site, host, 'caller')

  const validFor = (route: Route) => validValue(route.schema, caller.knownFor(route))

  function send(route: Route, changes: Changes = []) {
    const request = changes.reduce((whole, change) => withValue(whole, ...change), validFor(route))
    return judge.send(route, request, caller.owner.token)
  }

  async function tryWithoutSession(route: Route) {
    const { status, text } = await send(route, [[['headers', 'authorization'], '']])
    if (status !== 401) judge.note(route, 'Served a caller with no session', text)
  }

  /** In a path, another user's id must get the very answer of an id that names nothing. */
  async function tryOthersIds(route: Route, parts: string[]) {
    for (const { place, schema } of fieldsOf(route.schema)) {
      if (schema.format !== 'uuid' || !parts.includes(String(place[0]))) continue
      const unknown = await send(route, [[place, randomUUID()]])
      const mustMatch = place[0] === 'path' && route.path !== SHARED_BY_ID
      for (const id of other.ids) {
        const { text } = await send(route, [[place, id]])
        if (mustMatch && text !== unknown.text) judge.note(route, 'Revealed a record', text)
      }
    }
  }

  /** Where tries use a record up, the full form makes new ones, so that later tries get as far. */
  async function tryBadValues(route: Route) {
    await caller.prepareFor(route)
    const works = (await send(route)).status < 300 && !run.short
    const worksOnce = works && (await send(route)).status >= 300
    let isUsedUp = worksOnce
    for (const changes of changesFor(route, validFor(route), run)) {
      if (isUsedUp) {
        caller = await furnishAccount(site, host, 'caller')
        await caller.prepareFor(route)
      }
      const { status } = await send(route, changes)
      isUsedUp = worksOnce ? status < 300 : works && status === 409
    }
  }

  const routes = readRoutes()
  // First, since a body's `id` can give the caller a record of their own under the same id.
  for (const route of routes) await tryOthersIds(route, ['path'])
  for (const route of routes) {
    if (!route.isPublic) await tryWithoutSession(route)
    await tryBadValues(route)
    await tryOthersIds(route, ['query', 'body'])
    if (route.method !== 'GET') caller = await furnishAccount(site, host, 'caller')
  }
  judge.summary().forEach(run.report)
  judge.assertNoProblems()
  assert.deepEqual(await snapshot(other.owner), before, 'Another user’s records were changed')

  // What was accepted must not trip the jobs up later.
  site.clock.set(site.clock.now() + 40 * DAY_MS)
  await settle(site)
  site.assertNoErrorLogged()
}

export const badInput: Scenario = { name: 'input', shortOn: 'postgres', run: sendBadInput }
