import type { ColumnDefinitionBuilder } from 'kysely'

export const required = (column: ColumnDefinitionBuilder) => column.notNull()

export const primary = (column: ColumnDefinitionBuilder) => column.primaryKey().notNull()

/** A user's id, whose rows go when the account is purged. */
export const ofUser = (column: ColumnDefinitionBuilder) =>
  column.notNull().references('users.id').onDelete('cascade')
