import type { Db } from '../repository/database/database'

/** The rows of each table, as texts in an order that is the same on both databases. */
export async function everyRow(db: Db): Promise<Record<string, string[]>> {
  const tables: Record<string, string[]> = {}
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db
      .selectFrom(name as never)
      .selectAll()
      .execute()
    tables[name] = rows.map((row) => JSON.stringify(Object.entries(row).sort())).sort()
  }
  return tables
}
