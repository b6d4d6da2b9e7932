import { sql, type Kysely, type SqlBool } from 'kysely'
import { columnTypes } from '../database/dialect'
import { ofUser, primary, required } from './columns'

type AnyDb = Kysely<unknown>

function createPriced(db: AnyDb, table: string) {
  return db.schema
    .createTable(table)
    .addColumn('id', columnTypes(db).key, primary)
    .addColumn('amountMinor', 'bigint', required)
    .addColumn('currency', 'text', required)
}

function index(db: AnyDb, name: string, table: string, columns: string[]) {
  return db.schema.createIndex(name).on(table).columns(columns)
}

async function createPlans(db: AnyDb): Promise<void> {
  const { key } = columnTypes(db)
  await db.schema
    .createTable('providers')
    .addColumn('id', key, primary)
    .addColumn('userId', key, (column) =>
      column.unique().references('users.id').onDelete('set null'),
    )
    .addColumn('businessName', 'text', required)
    .addColumn('settlementAccountRef', 'text', required)
    .addColumn('payoutCurrency', 'text', required)
    .execute()

  await createPriced(db, 'plans')
    .addColumn('providerId', key, (column) => column.notNull().references('providers.id'))
    .addColumn('name', 'text', required)
    .addColumn('description', 'text')
    .addColumn('interval', 'text', required)
    .addColumn('trialDays', 'integer', required)
    .addColumn('externalPlanCode', 'text', required)
    .addColumn('archivedAt', 'bigint')
    .addColumn('position', key, required)
    .execute()
  await index(db, 'plans_by_provider', 'plans', ['providerId', 'position']).execute()

  await db.schema
    .createTable('checkouts')
    .addColumn('id', key, primary)
    .addColumn('secretHash', key, (column) => column.notNull().unique())
    .addColumn('payerUserId', key, ofUser)
    .addColumn('planId', key, required)
    .addColumn('terms', 'text', required)
    .addColumn('subscriptionId', key)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('completedAt', 'bigint')
    .execute()
  await index(db, 'checkouts_by_payer', 'checkouts', ['payerUserId']).execute()
}

async function createSubscriptions(db: AnyDb): Promise<void> {
  const { key } = columnTypes(db)
  await createPriced(db, 'subscriptions')
    .addColumn('providerId', key, required)
    .addColumn('state', 'text', required)
    .addColumn('searchText', 'text', required)
    .addColumn('planId', key, (column) => column.notNull().references('plans.id'))
    .addColumn('payerUserId', key)
    .addColumn('payerEmail', 'text', required)
    .addColumn('payerName', 'text', required)
    .addColumn('interval', 'text', required)
    .addColumn('opening', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('anchorAt', 'bigint', required)
    .addColumn('anchorDate', 'text', required)
    .addColumn('anchorTime', 'text', required)
    .addColumn('anchorZone', 'text', required)
    .addColumn('paidPeriods', 'integer', required)
    .addColumn('paidUntil', 'bigint')
    .addColumn('retryCount', 'integer', required)
    .addColumn('nextChargeAt', 'bigint')
    .addColumn('firstDeclinedAt', 'bigint')
    .addColumn('failureReason', 'text')
    .addColumn('endedAt', 'bigint')
    .addColumn('cardAuthRef', 'text', required)
    .addColumn('externalSubCode', 'text', required)
    .addColumn('attemptCount', 'integer', required)
    .addColumn('pendingAttemptId', key)
    .addColumn('gatewayAt', 'bigint')
    .addColumn('newCardAt', 'bigint')
    .addColumn('retriedNowAt', 'bigint')
    .addColumn('retryReminderAt', 'bigint')
    .addColumn('remindAt', 'bigint')
    .addColumn('remindFrom', 'text', required)
    .addColumn('dueAt', 'bigint')
    .execute()

  const on = (name: string, columns: string[]) =>
    index(db, `subscriptions_${name}`, 'subscriptions', columns)
  await on('by_due', ['dueAt']).execute()
  await on('by_payer', ['payerUserId', 'id']).execute()
  await on('by_provider', ['providerId', 'id']).execute()
  await on('by_state', ['providerId', 'state', 'id']).execute()
  await on('by_retry', ['providerId', 'nextChargeAt'])
    .where(sql<SqlBool>`state = 'past_due'`)
    .execute()
  await on('one_live', ['planId', 'payerUserId'])
    .unique()
    .where(sql<SqlBool>`"endedAt" is null`)
    .execute()
}

async function createBooks(db: AnyDb): Promise<void> {
  const { key } = columnTypes(db)
  await db.schema
    .createTable('chargeAttempts')
    .addColumn('id', key, primary)
    .addColumn('subscriptionId', key, required)
    .addColumn('number', 'integer', required)
    .addColumn('period', 'integer', required)
    .addColumn('cause', 'text', required)
    .addColumn('amountMinor', 'bigint', required)
    .addColumn('cardAuthRef', 'text', required)
    .addColumn('attemptedAt', 'bigint', required)
    .addColumn('result', 'text', required)
    .addColumn('failureReason', 'text')
    .addColumn('externalRef', 'text')
    .execute()
  const unique = (name: string, columns: string[]) =>
    index(db, `attempts_${name}`, 'chargeAttempts', ['subscriptionId', ...columns]).unique()
  await unique('in_order', ['number']).execute()
  await unique('one_pending', [])
    .where(sql<SqlBool>`result = 'pending'`)
    .execute()
  await unique('one_success', ['period'])
    .where(sql<SqlBool>`result = 'success'`)
    .execute()

  await createPriced(db, 'settlements')
    .addColumn('providerId', key, required)
    .addColumn('settledAt', 'bigint', required)
    .addColumn('externalId', 'text', required)
    .execute()
  await index(db, 'settlements_by_provider', 'settlements', ['providerId', 'id']).execute()

  await db.schema
    .createTable('providerTotals')
    .addColumn('providerId', key, required)
    .addColumn('figure', key, required)
    .addColumn('bucket', key, required)
    .addColumn('lane', 'integer', required)
    .addColumn('total', 'bigint', required)
    .addPrimaryKeyConstraint('provider_totals_key', ['providerId', 'figure', 'bucket', 'lane'])
    .execute()
}

async function createLocalGateway(db: AnyDb): Promise<void> {
  const { key } = columnTypes(db)
  await db.schema
    .createTable('gatewayCards')
    .addColumn('id', key, primary)
    .addColumn('subscriptionCode', key, required)
    .addColumn('token', 'text', required)
    .addColumn('cancelledAt', 'bigint')
    .execute()
  await index(db, 'gateway_cards_by_subscription', 'gatewayCards', ['subscriptionCode']).execute()

  await db.schema
    .createTable('gatewayCharges')
    .addColumn('key', key, primary)
    .addColumn('id', key, required)
    .addColumn('subscriptionId', key, required)
    .addColumn('amountMinor', 'bigint', required)
    .addColumn('currency', 'text', required)
    .addColumn('failureReason', 'text')
    .addColumn('answeredAt', 'bigint', required)
    .execute()
  await index(db, 'gateway_charges_by_subscription', 'gatewayCharges', ['subscriptionId']).execute()
}

export async function up(db: AnyDb): Promise<void> {
  await createPlans(db)
  await createSubscriptions(db)
  await createBooks(db)
  await createLocalGateway(db)
}
