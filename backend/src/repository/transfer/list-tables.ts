import type { SqliteFile } from './sqlite-file'

export interface Table {
  name: string
  /** Without generated columns, which each database works out itself. */
  columns: string[]
  /** Such rows may be megabytes long, so they move one at a time. */
  holdsFiles: boolean
}

const ORDINARY_TABLES = `
  select name from pragma_table_list
  where type = 'table' and name not glob 'sqlite_*' and name not glob 'kysely_*' order by name`
const PARENTS = 'select "table" from pragma_foreign_key_list(?)'
const COLUMNS = 'select name from pragma_table_info(?) where type like ?'

/** Every table, read from the schema itself. Each comes after those that it refers to. */
export function listTables(sqlite: SqliteFile): Table[] {
  const names = (query: string, ...values: string[]) =>
    sqlite
      .prepare<string[], string>(query)
      .pluck()
      .all(...values)

  const seen = new Set<string>()
  function withParents(name: string): string[] {
    if (seen.has(name)) return []
    seen.add(name)
    return [...names(PARENTS, name).flatMap(withParents), name]
  }

  return names(ORDINARY_TABLES)
    .flatMap(withParents)
    .map((name) => ({
      name,
      columns: names(COLUMNS, name, '%'),
      holdsFiles: names(COLUMNS, name, 'blob').length > 0,
    }))
}

export const columnList = ({ columns }: Table) => columns.map((column) => `"${column}"`).join()
